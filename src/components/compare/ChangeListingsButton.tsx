import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface Props {
  onPress: () => void;
}

export function ChangeListingsButton({ onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <Touchable label={t('compare.picker.open')} onPress={onPress} style={styles.button}>
      <ListPlus size={20} color={accent.color} />
      <AppText variant="small" color={accent.color}>
        {t('compare.picker.openShort')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
});
