import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PLACE_CATEGORY_ICONS } from '../../constants/commuteIcons';
import { colors } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { StationOffer } from '../../hooks/commute/useStationOffer';
import { formatDistance } from '../../i18n/formatters';
import { CheckMark } from '../ui/CheckMark';
import { Row } from '../ui/Row';

interface Props {
  offer: StationOffer;
}

export function StationOfferRow({ offer }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (offer.status !== 'found') {
    return (
      <Row
        icon={PLACE_CATEGORY_ICONS.metro}
        color={colors.secondaryText}
        label={t('commute.picker.stationTitle')}
        description={t(`commute.picker.stationStates.${offer.status}`)}
      />
    );
  }

  const { station, replacedName, isAccepted, toggle } = offer;
  const distance = formatDistance(formatters, station.distanceM);
  return (
    <Row
      role="checkbox"
      icon={PLACE_CATEGORY_ICONS.metro}
      label={t('commute.picker.nearestStation', { name: station.name })}
      description={
        replacedName
          ? t('commute.picker.stationReplacement', { distance, name: replacedName })
          : t('commute.picker.stationDistance', { distance })
      }
      isChecked={isAccepted}
      trailing={<CheckMark isChecked={isAccepted} />}
      onPress={toggle}
    />
  );
}
