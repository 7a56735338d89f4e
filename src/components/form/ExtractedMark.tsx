import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccent } from '../../hooks/useAccent';

export function ExtractedMark(): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <View accessible role="img" aria-label={t('editor.extracted')}>
      <Sparkles size={13} color={accent.color} />
    </View>
  );
}
