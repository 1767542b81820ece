import { StackActions } from '@react-navigation/native';
import type { Destination, StackNavigation } from './routes';

export function openDestination(
  navigation: Pick<StackNavigation, 'dispatch'>,
  { name, params }: Destination,
): void {
  navigation.dispatch(StackActions.push(name, params));
}
