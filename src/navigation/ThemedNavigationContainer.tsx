import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { colors } from '../constants/theme';

interface Props {
  children: ReactNode;
}

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
  },
};

export function ThemedNavigationContainer({ children }: Props): ReactElement {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
