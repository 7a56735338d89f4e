import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TRAVEL_MODE_ICONS } from '../../constants/commuteIcons';
import { DEFAULT_TRAVEL_MODE } from '../../domain/commute/routePairs';
import type { StoredRecord } from '../../domain/records/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts, joinQuantity } from '../../i18n/formatters';
import { selectFastestCommutes } from '../../store/commute/commuteSelectors';
import { Row } from '../ui/Row';

interface Props {
  destination: StoredRecord<'destination'>;
  color: string;
  onPress: () => void;
}

export function DestinationRow({
  destination: { id, fields },
  color,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const fastest = useAppSelector(selectFastestCommutes).get(id);
  const travelMode = fields.travelMode ?? DEFAULT_TRAVEL_MODE;
  const fastestText =
    fastest &&
    t('commute.destinations.fastest', {
      name: fastest.communityName,
      duration: joinQuantity(formatMinutes(fastest.minutes)),
    });
  return (
    <Row
      icon={TRAVEL_MODE_ICONS[travelMode]}
      color={color}
      label={fields.name}
      description={joinParts([t(`options.travelMode.${travelMode}`), fastestText])}
      onPress={onPress}
    />
  );
}
