import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, configure, render } from '@testing-library/react-native';

import { AppProviders } from '../../src/components/app/AppProviders';
import { BackgroundTasks } from '../../src/components/app/BackgroundTasks';
import { ToastHost } from '../../src/components/ui/ToastHost';
import type { RecordEdit } from '../../src/domain/records/types';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { RootRoutes } from '../../src/types/navigation';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { openNotebook } from '../openNotebook';
import { testViews } from './testViews';

configure({ asyncUtilTimeout: 15_000 });

interface Options {
  /** Pass the adapters of an earlier render to restart the app on the same phone. */
  adapters?: FakeAdapters;
  records?: readonly RecordEdit[];
  /** A route to open above the tabs. */
  route?: { name: keyof RootRoutes; params?: object };
}

/** Renders the app, in English, with its notebook loaded. */
export async function renderApp({ adapters = createFakeAdapters(), records, route }: Options = {}) {
  adapters.views = { ...testViews, MapView: adapters.views.MapView };
  const store = await openNotebook(adapters, records);
  const navigation = createNavigationContainerRef<RootRoutes>();
  const routes = [{ name: 'Tabs' }, ...(route ? [route] : [])];
  render(
    <AppProviders adapters={adapters} store={store}>
      <NavigationContainer ref={navigation} initialState={{ index: routes.length - 1, routes }}>
        <RootNavigator />
        <BackgroundTasks />
      </NavigationContainer>
      <ToastHost />
    </AppProviders>,
  );
  // Lets the effects that read storage settle before the test acts.
  await act(async () => {});
  return { adapters, store, navigation };
}
