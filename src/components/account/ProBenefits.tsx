import Cloud from 'lucide-react-native/icons/cloud';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../common/limits';
import { colors, spacing } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

interface Props {
  title?: string;
  footnote?: string;
}

const BENEFITS = [
  { name: 'import', Icon: Sparkles, accentMode: 'buy' },
  { name: 'sync', Icon: Cloud, accentMode: 'rent' },
  { name: 'sharing', Icon: Users, accentMode: 'car' },
] as const;

function BenefitRow({ name, Icon, accentMode }: (typeof BENEFITS)[number]): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent(accentMode);
  return (
    <View style={styles.row}>
      <View style={[styles.iconTile, { backgroundColor: accent.fill }]}>
        <Icon size={19} color={accent.color} />
      </View>
      <View style={styles.labels}>
        <AppText variant="strong">{t(`account.benefits.${name}`)}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {t(`account.benefits.${name}Description`, { count: LIMITS.membersPerWorkspace })}
        </AppText>
      </View>
    </View>
  );
}

export function ProBenefits({ title, footnote }: Props): ReactElement {
  return (
    <Panel title={title} footnote={footnote}>
      {BENEFITS.map(benefit => (
        <BenefitRow key={benefit.name} {...benefit} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  iconTile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  labels: { flex: 1, gap: 1 },
});
