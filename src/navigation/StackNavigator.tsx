import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

import {CrashBoundary} from '@/components/CrashBoundary';
import {ComplexDetailScreen} from '@/screens/ComplexDetailScreen';
import {DataNoticeScreen} from '@/screens/DataNoticeScreen';
import {LineDetailScreen} from '@/screens/LineDetailScreen';
import {NearbyScreen} from '@/screens/NearbyScreen';
import {ProjectDetailScreen} from '@/screens/ProjectDetailScreen';
import {RegionCompareScreen} from '@/screens/RegionCompareScreen';
import {RegionDetailScreen} from '@/screens/RegionDetailScreen';
import {SourceBrowserScreen} from '@/screens/SourceBrowserScreen';
import {UnifiedSearchScreen} from '@/screens/UnifiedSearchScreen';

import type {RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={({children}) => <CrashBoundary>{children}</CrashBoundary>}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ComplexDetail" component={ComplexDetailScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="LineDetail" component={LineDetailScreen} />
      <Stack.Screen name="RegionDetail" component={RegionDetailScreen} />
      <Stack.Screen name="RegionCompare" component={RegionCompareScreen} />
      <Stack.Screen name="Nearby" component={NearbyScreen} />
      <Stack.Screen name="UnifiedSearch" component={UnifiedSearchScreen} />
      <Stack.Screen name="SourceBrowser" component={SourceBrowserScreen} />
      <Stack.Screen name="DataNotice" component={DataNoticeScreen} />
    </Stack.Navigator>
  );
}
