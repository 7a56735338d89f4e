import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { calculateAverages } from '../../domain/communities/averages';
import type { Community } from '../../domain/communities/matching';
import { getCommunityPoint } from '../../domain/commute/routePairs';
import { formatCoordinates } from '../../domain/commute/places';
import type { HomeListing } from '../../domain/listings/types';
import { useFormatters } from '../../hooks/useFormatters';
import { formatCityName } from '../../i18n/describeCommunity';
import { formatListingField } from '../../i18n/formatListingField';
import { formatNumber, joinParts } from '../../i18n/formatters';
import { CommuteSection } from '../commute/CommuteSection';
import { FieldGrid } from '../detail/FieldGrid';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SummaryStrip } from '../ui/SummaryStrip';

interface Props {
  community: Community;
  homes: readonly HomeListing[];
}

const GRID_FIELDS = [
  'metroStation',
  'metroDistanceM',
  'metroLine',
  'buildYear',
  'schoolDistrict',
  'schoolRating',
  'street',
] as const;

/** The name, averages, shared fields and commutes of a community. */
export function CommunityOverview({ community: { id, fields }, homes }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { unitPrice, rent } = calculateAverages(homes);
  const region = joinParts([formatCityName(fields.cityCode, formatters.language), fields.district]);
  const point = getCommunityPoint(fields);

  const figures = [
    { label: t('community.homesLabel'), quantity: { value: formatNumber(homes.length), unit: '' } },
    {
      label: t('community.averageUnitPrice'),
      quantity: unitPrice === null ? null : formatters.formatUnitPrice(unitPrice),
    },
    {
      label: t('community.averageRent'),
      quantity: rent === null ? null : formatters.formatMonthlyMoney(rent),
    },
  ];
  const cells = [
    ...GRID_FIELDS.map(field => ({
      label: t(`fields.${field}`),
      text: formatListingField(field, fields[field], t, formatters) ?? '—',
    })),
    { label: t('fields.location'), text: point ? formatCoordinates(point) : '—' },
  ];

  return (
    <>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" selectable>
          {fields.name}
        </AppText>
        {region !== '' && <AppText color={colors.secondaryText}>{region}</AppText>}
      </View>
      {homes.length > 0 && <SummaryStrip figures={figures} />}
      <Card>
        <AppText role="heading" variant="strong">
          {t('community.sharedFields')}
        </AppText>
        <FieldGrid cells={cells} />
      </Card>
      {homes.length > 0 && <CommuteSection communityId={id} />}
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2 },
});
