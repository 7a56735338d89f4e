import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen';

export function CommunitiesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
