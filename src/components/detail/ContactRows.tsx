import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDialUrl, getWebUrl } from '../../domain/listings/links';
import type { Listing } from '../../domain/listings/types';
import { useDevice } from '../../hooks/useDevice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { showToast } from '../ui/ToastHost';

interface Props {
  listing: Listing;
}

export function ContactRows({ listing }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useDevice();
  const phoneText = listing.type === 'home' ? listing.fields.agentPhone : null;
  const dialUrl = getDialUrl(phoneText);
  const webUrl = getWebUrl(listing.fields.sourceUrl);
  if (!phoneText && !webUrl) return null;

  const openUrl = (url: string) =>
    links.openUrl(url).catch(() => showToast({ tone: 'error', message: t('detail.cannotOpen') }));
  return (
    <Panel>
      {!!phoneText && (
        <Row
          icon={Phone}
          label={t(dialUrl ? 'detail.callAgent' : 'fields.agentPhone')}
          description={phoneText}
          onPress={dialUrl ? () => openUrl(dialUrl) : undefined}
        />
      )}
      {webUrl && (
        <Row
          icon={ExternalLink}
          role="link"
          label={t('detail.openSource')}
          description={webUrl.split('/')[2]}
          onPress={() => openUrl(webUrl)}
        />
      )}
    </Panel>
  );
}
