import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { PageSheet } from '../ui/PageSheet';
import { ComparisonImage } from './ComparisonImage';
import type { Comparison } from '../../hooks/compare/useComparison';

interface Props {
  comparison: Comparison;
  onClose: () => void;
}

/** Shows the image before it leaves the phone. */
export function ShareComparisonSheet({ comparison, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { runAction, isRunning } = useAsyncAction();
  const imageRef = useRef<View>(null);
  const fileName = `zhuxing-${comparison.columns[0].listing.mode}-comparison.png`;

  return (
    <PageSheet
      title={t('compare.share.action')}
      onClose={onClose}
      footer={
        <Button
          label={t('compare.share.confirm')}
          icon={Share}
          isLoading={isRunning}
          onPress={() => runAction(() => sharing.shareViewAsImage(imageRef, fileName))}
          style={styles.fill}
        />
      }
    >
      <View style={styles.privacy}>
        <ShieldCheck size={16} color={colors.success} />
        <AppText variant="caption" color={colors.secondaryText} style={styles.fill}>
          {t('compare.share.privacy')}
        </AppText>
      </View>
      <ComparisonImage ref={imageRef} comparison={comparison} />
    </PageSheet>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.tightGap },
  fill: { flex: 1 },
});
