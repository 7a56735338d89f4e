import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlanId } from '../../../common/plans';
import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { SectionTitle } from '../ui/SectionTitle';
import { PlanPicker } from './PlanPicker';
import { RestoreButton } from './RestoreButton';

interface Props {
  title: string;
  planId: PlanId;
  onChangePlan: (planId: PlanId) => void;
}

/** The plans, how to get one, and the way to restore one. */
export function PlanOffer({ title, planId, onChangePlan }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.offer}>
      <SectionTitle title={title} />
      <PlanPicker value={planId} onChange={onChangePlan} />
      <AppText variant="caption" color={colors.secondaryText} style={styles.footnote}>
        {t('account.plans.footnote')}
      </AppText>
      <RestoreButton />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 8 },
  footnote: { paddingHorizontal: 4 },
});
