import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { MODES } from '../../common/records/enums';
import { ListingListScreen } from '../screens/listings/ListingListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from '../types/navigation';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {MODES.map(mode => (
        <Tab.Screen key={mode} name={mode} component={ListingListScreen} />
      ))}
      <Tab.Screen name="settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
