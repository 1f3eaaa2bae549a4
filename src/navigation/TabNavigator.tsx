import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useAtomValue} from 'jotai';
import type {ReactNode} from 'react';

import {storageGenerationAtom} from '@/atoms/persistedAtom';
import {MapScreen} from '@/screens/MapScreen';
import {MyScreen} from '@/screens/MyScreen';
import {RegionsScreen} from '@/screens/RegionsScreen';
import {UpdatesScreen} from '@/screens/UpdatesScreen';

import {MainTabBar} from './MainTabBar';
import type {TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const storageGeneration = useAtomValue(storageGenerationAtom);
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <MainTabBar {...props} />}>
      {/* Clearing the local data also resets the state of the screens, such as the map camera. */}
      <Tab.Group navigationKey={String(storageGeneration)}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Regions" component={RegionsScreen} />
        <Tab.Screen name="Updates" component={UpdatesScreen} />
        <Tab.Screen name="My" component={MyScreen} />
      </Tab.Group>
    </Tab.Navigator>
  );
}
