import type { ReactElement } from 'react';

import { ListingEditor } from '../../components/editors/ListingEditor';
import type { RootScreenProps } from '../../types/navigation';

export function CarEditorScreen({ route }: RootScreenProps<'CarEditor'>): ReactElement {
  return <ListingEditor mode="car" {...route.params} />;
}
