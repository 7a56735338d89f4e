import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CommuteIllustration } from './CommuteIllustration';

interface Props {
  title: string;
  message: string;
  action: { label: string; icon: LucideIcon; onPress: () => void };
}

/** Says what the commute section lacks, and offers the step that supplies it. */
export function CommutePrompt({ title, message, action }: Props): ReactElement {
  return (
    <View style={styles.prompt}>
      <View style={styles.introduction}>
        <CommuteIllustration width={88} />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {message}
          </AppText>
        </View>
      </View>
      <Button {...action} variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 12, padding: spacing.card },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
