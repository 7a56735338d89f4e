import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  /** A form or sheet closes; any other screen goes back. */
  exitKind?: 'back' | 'close';
  onExit: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, exitKind = 'back', onExit, actions }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        label={t(`common.${exitKind}`)}
        icon={exitKind === 'back' ? ChevronLeft : X}
        onPress={onExit}
      />
      <View style={styles.title}>
        {!!title && (
          <AppText role="heading" variant="heading" isCentered numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.page,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.tightGap,
  },
});
