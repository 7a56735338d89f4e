import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PLAN_IDS, PLAN_MONTH_COUNTS, type PlanId } from '../../../common/plans';
import { colors, radii, spacing } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { Amount } from '../ui/Amount';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { Touchable } from '../ui/Touchable';

interface Props {
  value: PlanId;
  onChange: (planId: PlanId) => void;
}

export function PlanPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <View role="radiogroup" aria-label={t('account.plans.title')} style={styles.plans}>
      {PLAN_IDS.map(planId => {
        const isChecked = planId === value;
        const name = t(`account.plans.${planId}`);
        const count = PLAN_MONTH_COUNTS[planId];
        const unit = ` ${t('account.plans.months', { count })}`;
        return (
          <Touchable
            key={planId}
            role="radio"
            label={`${name}, ${count}${unit}`}
            aria-checked={isChecked}
            onPress={() => onChange(planId)}
            style={[
              styles.plan,
              isChecked && { backgroundColor: accent.fill, borderColor: accent.color },
            ]}
          >
            <View style={styles.heading}>
              <AppText variant="strong" style={styles.name}>
                {name}
              </AppText>
              <CheckMark isChecked={isChecked} />
            </View>
            <Amount quantity={{ value: String(count), unit }} variant="figure" />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', gap: spacing.gap },
  plan: {
    flex: 1,
    gap: 4,
    padding: spacing.card,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
