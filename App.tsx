import { useMemo, type ReactElement } from 'react';

import { AppProviders } from './src/components/app/AppProviders';
import { BackgroundTasks } from './src/components/app/BackgroundTasks';
import { NotebookLoader } from './src/components/app/NotebookLoader';
import { RenderErrorBoundary } from './src/components/app/RenderErrorBoundary';
import { ToastHost } from './src/components/ui/ToastHost';
import type { DeviceAdapters } from './src/device/types';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ThemedNavigationContainer } from './src/navigation/ThemedNavigationContainer';
import { createAppStore } from './src/store/createAppStore';

interface Props {
  adapters: DeviceAdapters;
}

export function App({ adapters }: Props): ReactElement {
  const store = useMemo(() => createAppStore(adapters), [adapters]);
  return (
    <AppProviders adapters={adapters} store={store}>
      <NotebookLoader>
        <RenderErrorBoundary>
          <ThemedNavigationContainer>
            <RootNavigator />
            <BackgroundTasks />
          </ThemedNavigationContainer>
        </RenderErrorBoundary>
      </NotebookLoader>
      <ToastHost />
    </AppProviders>
  );
}
