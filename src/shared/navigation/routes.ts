import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/**
 * The parameters of every screen. A feature adds its own in `routes.ts`, by declaration merging.
 * Parameters hold ids and short text, never records.
 */
export interface RouteParams {
  Home: undefined;
  Alerts: undefined;
  Queue: undefined;
  Settings: undefined;
}

export type RouteName = keyof RouteParams;
export type ParamList = { [Name in RouteName]: RouteParams[Name] };

/** A screen with its parameters. */
export type Destination = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? { name: Name; params?: RouteParams[Name] }
    : { name: Name; params: RouteParams[Name] };
}[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<ParamList, Name>;
export type StackNavigation = NativeStackNavigationProp<ParamList>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
