import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice';
import { Panel } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';

type Feature = 'notebook' | 'city' | 'routes' | 'textImport' | 'account' | 'sync' | 'map';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const renderFeatures = (features: Feature[]) =>
    features.map(feature => (
      <Row
        key={feature}
        label={t(`settings.privacyPage.${feature}.title`)}
        description={t(`settings.privacyPage.${feature}.text`)}
      />
    ));
  return (
    <Screen title={t('settings.privacy')}>
      <Notice
        tone="success"
        icon={ShieldCheck}
        title={t('settings.privacyPage.title')}
        message={t('settings.privacyPage.summary')}
      />
      <Panel title={t('settings.privacyPage.localSection')}>
        {renderFeatures(['notebook', 'city'])}
      </Panel>
      <Panel
        title={t('settings.privacyPage.serverSection')}
        footnote={t('settings.privacyPage.serverFootnote')}
      >
        {renderFeatures(['routes', 'textImport', 'account', 'sync'])}
      </Panel>
      <Panel title={t('settings.privacyPage.systemSection')}>{renderFeatures(['map'])}</Panel>
    </Screen>
  );
}
