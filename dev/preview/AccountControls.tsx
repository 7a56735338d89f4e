import type { ReactElement } from 'react';

import type { PreviewController } from './PreviewController';

export function AccountControls(_props: { controller: PreviewController }): ReactElement | null {
  return null;
}
