import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { buildMergeEdits, type CommunityMerge } from '../../domain/communities/merging';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUndoableSave } from '../../hooks/useUndoableSave';
import { describeCommunity } from '../../i18n/describeCommunity';
import { selectHomesByCommunity } from '../../store/communities/communitySelectors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Tag } from '../ui/Tag';

interface Props {
  merge: CommunityMerge;
  /** How many more merges are on offer. */
  remainingCount: number;
}

/** Shows two entries of one community, and merges them in one tap. */
export function MergeCard({ merge, remainingCount }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const homesByCommunity = useAppSelector(selectHomesByCommunity);
  const { runAction, isRunning } = useAsyncAction();
  const saveWithUndo = useUndoableSave();

  const mergeCommunities = () =>
    saveWithUndo(t('community.merge.done'), (records, now) => buildMergeEdits(records, merge, now));

  return (
    <Card>
      <View style={styles.titles}>
        <AppText role="heading" variant="strong">
          {t('community.merge.title', { name: merge.target.fields.name })}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {t('community.merge.message')}
        </AppText>
      </View>
      {[merge.target, merge.source].map(({ id, fields }) => (
        <View key={id} accessible style={styles.entry}>
          <AppText variant="label" numberOfLines={2} style={styles.description}>
            {describeCommunity(fields, i18n.language) || fields.name}
          </AppText>
          {id === merge.target.id && (
            <Tag label={t('community.merge.kept')} color={colors.success} />
          )}
          <Tag label={t('community.homeCount', { count: homesByCommunity[id]?.length ?? 0 })} />
        </View>
      ))}
      <Button
        label={t('community.merge.action')}
        icon={Merge}
        isLoading={isRunning}
        onPress={() => runAction(mergeCommunities)}
      />
      {remainingCount > 0 && (
        <AppText variant="small" color={colors.secondaryText} isCentered>
          {t('community.merge.remaining', { count: remainingCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.tightGap },
  description: { flex: 1 },
});
