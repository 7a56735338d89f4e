import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { usePlanText } from '../../hooks/account/usePlanText';
import { Touchable } from '../ui/Touchable';
import { PlanSummary } from './PlanSummary';

/** The current plan, as the way to the Subscription screen. */
export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, description } = usePlanText();
  return (
    <Touchable
      label={[t('account.subscription.title'), title, description].join(', ')}
      onPress={() => navigation.navigate('Subscription')}
    >
      <PlanSummary trailing={<ChevronRight size={16} color={colors.secondaryText} />} />
    </Touchable>
  );
}
