import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Position } from '../domain/position';

export type ReviewSource =
  | { kind: 'camera'; photoUri: string }
  | { kind: 'gallery'; photoUri: string; position: Position | null }
  | { kind: 'manual' };

interface ReparkingParams {
  /** The location that the driver has just moved the car from. */
  previousLocationId?: string;
}

export type TabParams = {
  Scan: ReparkingParams | undefined;
  Alerts: { isSettingsOpen: boolean } | undefined;
  Saved: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Review: ReparkingParams & { source: ReviewSource };
  EditLocation: { locationId: string; isAddressExpanded?: boolean };
  LocationDetail: { locationId: string };
  Photo: { photoPath: string };
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<'Tabs'>
>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
