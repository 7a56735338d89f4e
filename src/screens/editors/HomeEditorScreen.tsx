import type { ReactElement } from 'react';

import { ListingEditor } from '../../components/editors/ListingEditor';
import type { RootScreenProps } from '../../types/navigation';

export function HomeEditorScreen({ route }: RootScreenProps<'HomeEditor'>): ReactElement {
  return <ListingEditor {...route.params} />;
}
