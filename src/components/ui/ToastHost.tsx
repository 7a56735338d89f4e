import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface ToastContent {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

const TONES = {
  success: { Icon: CircleCheck, color: colors.success },
  info: { Icon: Info, color: colors.secondaryText },
  error: { Icon: CircleAlert, color: colors.danger },
};

/** Clears the floating tab bar and a footer. */
const BOTTOM_CLEARANCE = 84;

/** A toast this recent belongs to the action that closed its sheet. */
const HANDOVER_WINDOW_MS = 1_000;

let latestToast: { content: ToastContent; shownAt: number } | null = null;

function displayToast(content: ToastContent): void {
  const visibilityTime = content.action || content.tone === 'error' ? 6_000 : 2_500;
  Toast.show({ type: 'message', visibilityTime, props: content });
}

export function showToast(content: ToastContent): void {
  latestToast = { content, shownAt: Date.now() };
  displayToast(content);
  AccessibilityInfo.announceForAccessibility(content.message);
}

/** Shows a toast again in the next host, because it would otherwise vanish with its sheet. */
function handOverToast(): void {
  if (latestToast && Date.now() - latestToast.shownAt < HANDOVER_WINDOW_MS) {
    displayToast(latestToast.content);
  }
}

function renderToast({
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>): ReactElement | null {
  if (!isVisible) return null;
  const { message, tone = 'success', action } = props;
  const { Icon, color } = TONES[tone];
  return (
    <View role="status" style={styles.toast}>
      <Icon size={18} color={color} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="text"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: renderToast };

interface Props {
  /** `top` keeps a toast off the content of a bottom sheet. */
  position?: 'top' | 'bottom';
}

/** Mounted at the root and in each native modal, which would otherwise cover the toast. */
export function ToastHost({ position = 'bottom' }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and then covers a footer.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  useEffect(() => handOverToast, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + spacing.gap}
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.strongBorder,
    backgroundColor: colors.track,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  message: { flexShrink: 1, paddingVertical: spacing.gap },
});
