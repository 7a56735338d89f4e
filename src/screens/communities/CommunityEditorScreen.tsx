import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen';

export function CommunityEditorScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
