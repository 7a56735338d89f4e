import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen';

export function BatchEditScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
