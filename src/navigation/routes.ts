import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {NearbyRadiusKm} from '@/domain/nearbyProjects';
import type {Bounds, Coordinate, Project} from '@/domain/types';
import type {Home} from '@/domain/userData';

/** What another screen asks the map to show. */
export type MapFocus =
  | {kind: 'project'; project: Project}
  /** The line of `lineId` is shown even if the map's filters exclude it. */
  | {kind: 'bounds'; bounds: Bounds; lineId?: string}
  | {kind: 'complex'; id: string; coordinate: Coordinate}
  /** `address` has the shape of a home because it can be set as one. */
  | {kind: 'address'; address: Home; isApproximate: boolean};

export type TabParamList = {
  Map: {focus?: MapFocus} | undefined;
  Regions: undefined;
  Updates: undefined;
  My: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ComplexDetail: {id: string};
  ProjectDetail: {id: string};
  LineDetail: {id: string};
  RegionDetail: {code: string};
  RegionCompare: {firstCode: string; secondCode: string};
  /** Without `origin`, distances are measured from the user's position. */
  Nearby: {origin: Coordinate & {label: string}; radiusKm?: NearbyRadiusKm} | undefined;
  /** With `purpose`, pressing a complex or an address sets it as the home. */
  UnifiedSearch: {purpose: 'home'} | undefined;
  SourceBrowser: {url: string; title: string};
  DataNotice: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
