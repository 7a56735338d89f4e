import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../../i18n/formatters';
import type { ApiSchemas } from '../../services/api/types';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Monogram } from './Monogram';

interface Props {
  member: ApiSchemas['Member'];
  isCurrentAccount: boolean;
  /** Absent if the user may not remove this member. */
  onRemove?: () => void;
}

export function MemberRow({
  member: { email, isOwner, joinedAt },
  isCurrentAccount,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.row}>
      <Monogram name={email} size={30} shape="circle" />
      <View accessible style={styles.labels}>
        <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {joinParts([
            isCurrentAccount && t('sync.workspace.memberList.you'),
            isOwner
              ? t('sync.workspace.owner')
              : t('sync.workspace.memberList.joinedOn', { date: formatDate(joinedAt) }),
          ])}
        </AppText>
      </View>
      {onRemove && (
        <IconButton
          isPlain
          icon={UserMinus}
          label={t('sync.workspace.memberList.remove', { email })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 9,
    paddingLeft: spacing.card,
    paddingRight: 2,
  },
  labels: { flex: 1, gap: 1 },
});
