import type { ReactElement } from 'react';

import { formatNumber } from '../../i18n/formatters';
import { SummaryStrip } from '../ui/SummaryStrip';

interface Props {
  /** A count is undefined while it is not known yet. */
  figures: readonly { label: string; count: number | undefined }[];
}

export function ImportCounts({ figures }: Props): ReactElement {
  return (
    <SummaryStrip
      figures={figures.map(({ label, count }) => ({
        label,
        quantity: count === undefined ? null : { value: formatNumber(count), unit: '' },
      }))}
    />
  );
}
