import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CompareScreen } from '../screens/CompareScreen';
import { PropertiesScreen } from '../screens/PropertiesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabParamList } from '../types/navigation.types';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Properties" component={PropertiesScreen} />
      <Tab.Screen name="Compare" component={CompareScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
