import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { HomeListing } from '../../domain/listings/types';
import { useFormatters } from '../../hooks/useFormatters';
import { formatCityName } from '../../i18n/describeCommunity';
import { formatListingField } from '../../i18n/formatListingField';
import { joinParts } from '../../i18n/formatters';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { FieldGrid } from './FieldGrid';

interface Props {
  listing: HomeListing;
}

const SHARED_FIELDS = [
  'street',
  'buildYear',
  'metroStation',
  'metroLine',
  'metroDistanceM',
  'schoolDistrict',
  'schoolRating',
] as const;

export function CommunitySummary({ listing: { community, fields, mode } }: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const cells = SHARED_FIELDS.map(field => ({
    label: t(`fields.${field}`),
    text: formatListingField(field, community[field], t, formatters),
  }));
  return (
    <Panel>
      <Row
        icon={Building}
        label={community.name}
        description={joinParts([
          formatCityName(community.cityCode, formatters.language),
          community.district,
        ])}
        value={t('fields.community')}
        onPress={() =>
          navigation.navigate('CommunityDetail', { communityId: fields.communityId, mode })
        }
      />
      {cells.some(cell => cell.text) && (
        <View style={styles.grid}>
          <FieldGrid cells={cells} />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.card },
});
