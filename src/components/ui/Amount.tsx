import type { ReactElement } from 'react';

import type { TextVariant } from '../../constants/theme';
import type { Quantity } from '../../i18n/formatters';
import { AppText } from './AppText';

interface Props {
  quantity: Quantity;
  variant?: TextVariant;
  color?: string;
}

/** A figure followed by its unit in smaller type. */
export function Amount({ quantity, variant = 'strong', color }: Props): ReactElement {
  return (
    <AppText variant={variant} color={color} isNumeric numberOfLines={1} adjustsFontSizeToFit>
      {quantity.value}
      <AppText variant="small" color={color} style={INHERITED_LINE_HEIGHT}>
        {quantity.unit}
      </AppText>
    </AppText>
  );
}

// On Android, a nested text's line height would otherwise replace the figure's and clip it.
const INHERITED_LINE_HEIGHT = { lineHeight: undefined };
