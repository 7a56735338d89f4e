import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen';

export function CommunityDetailScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
