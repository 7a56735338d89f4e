import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { Community } from '../../domain/communities/matching';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCommunityDeletion } from '../../hooks/communities/useCommunityDeletion';
import { describeCommunity } from '../../i18n/describeCommunity';
import { selectHomesByCommunity } from '../../store/communities/communitySelectors';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

interface Props {
  community: Community;
}

/** Only a community without homes has the delete button. */
export function CommunityRow({ community: { id, fields } }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const deleteCommunity = useCommunityDeletion();
  const homes = useAppSelector(state => selectHomesByCommunity(state)[id]);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Row
          icon={Building}
          label={fields.name}
          description={describeCommunity(fields, i18n.language)}
          value={t('community.homeCount', { count: homes?.length ?? 0 })}
          trailing={homes ? undefined : null}
          onPress={() =>
            navigation.navigate('CommunityDetail', { communityId: id, mode: homes?.[0].mode })
          }
        />
      </View>
      {!homes && (
        <View style={styles.deleteButton}>
          <IconButton
            label={t('community.deleteNamed', { name: fields.name })}
            icon={Trash}
            isPlain
            onPress={() => deleteCommunity(id)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 8,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flex: 1 },
  deleteButton: { marginLeft: -12 },
});
