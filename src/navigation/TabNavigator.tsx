import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';

import {MapScreen} from '@/screens/MapScreen';
import {MyScreen} from '@/screens/MyScreen';
import {RegionsScreen} from '@/screens/RegionsScreen';
import {UpdatesScreen} from '@/screens/UpdatesScreen';

import {MainTabBar} from './MainTabBar';
import type {TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <MainTabBar {...props} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Regions" component={RegionsScreen} />
      <Tab.Screen name="Updates" component={UpdatesScreen} />
      <Tab.Screen name="My" component={MyScreen} />
    </Tab.Navigator>
  );
}
