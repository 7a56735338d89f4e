import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { useFormatters } from '../../hooks/useFormatters';
import type { ApiSchemas } from '../../services/api/types';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

interface Props {
  name: string;
  invite: ApiSchemas['Invite'];
  onClose: () => void;
}

/** Shows the code and what it gives access to, before the user sends it. Mount it to show it. */
export function InviteSheet({ name, invite: { code, expiresAt }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const accent = useAccent();
  const { runAction } = useAsyncAction();
  const date = useFormatters().formatDate(expiresAt);

  return (
    <BottomSheet isVisible title={t('sync.workspace.invite.title', { name })} onClose={onClose}>
      <Card style={styles.codeCard}>
        <AppText
          selectable
          isNumeric
          isCentered
          variant="title"
          color={accent.color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText} isCentered>
          {t('sync.workspace.invite.validity', { date })}
        </AppText>
      </Card>
      <Notice icon={Eye} message={t('sync.workspace.invite.visibility')} />
      <AppText variant="caption" color={colors.secondaryText}>
        {t('sync.workspace.invite.requirement')}
      </AppText>
      <Button
        icon={Share}
        label={t('sync.workspace.invite.share')}
        onPress={() =>
          runAction(() => sharing.shareText(t('sync.workspace.invite.text', { name, code, date })))
        }
      />
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  codeCard: { gap: 4, paddingVertical: 20 },
  code: { fontWeight: '700' },
});
