import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useAccent } from '../../hooks/useAccent';
import { Row } from '../ui/Row';

interface Props {
  label: string;
  description?: string;
  value?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a picker that closes on selection. */
export function OptionRow({ isSelected, ...rowProps }: Props): ReactElement {
  const accent = useAccent();
  return (
    <Row
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      color={isSelected ? accent.color : undefined}
      trailing={isSelected ? <Check size={18} color={accent.color} /> : null}
    />
  );
}
