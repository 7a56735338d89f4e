import type { ReactElement } from 'react';

import type { HomeValues } from '../../../common/records/types';

interface Props {
  home: Partial<HomeValues>;
  onApply: (values: Partial<HomeValues>) => void;
  onClose: () => void;
}

export function TaxEstimateSheet(_props: Props): ReactElement | null {
  return null;
}
