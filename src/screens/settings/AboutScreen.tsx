import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import licences from '../../assets/licences.generated.json';
import { AppText } from '../../components/ui/AppText';
import { PageSheet } from '../../components/ui/PageSheet';
import { Panel } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { colors } from '../../constants/theme';

const DATA_CREDITS = ['maps', 'divisions', 'boundaries', 'fonts'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const [openLicence, setOpenLicence] = useState<(typeof licences)[number] | null>(null);
  return (
    <Screen title={t('settings.about')} backdrop="top">
      <View style={styles.identity}>
        <AppText variant="display">{t('common.appName')}</AppText>
        <AppText color={colors.secondaryText} isCentered>
          {t('settings.aboutPage.tagline')}
        </AppText>
        <AppText variant="small" color={colors.placeholderText}>
          {t('settings.aboutPage.version', { version })}
        </AppText>
      </View>
      <Panel
        title={t('settings.aboutPage.dataSection')}
        footnote={t('settings.aboutPage.estimates')}
      >
        {DATA_CREDITS.map(credit => (
          <Row
            key={credit}
            label={t(`settings.aboutPage.${credit}.title`)}
            description={t(`settings.aboutPage.${credit}.text`)}
          />
        ))}
      </Panel>
      <Panel title={t('settings.aboutPage.licencesSection')}>
        {licences.map(entry => (
          <Row
            key={entry.name}
            label={entry.name}
            value={entry.licence}
            onPress={() => setOpenLicence(entry)}
          />
        ))}
      </Panel>
      {openLicence && (
        <PageSheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <AppText variant="caption" color={colors.secondaryText} selectable>
            {openLicence.text}
          </AppText>
        </PageSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 6, paddingVertical: 20 },
});
