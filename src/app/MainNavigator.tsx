import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import type { ScreenAccess } from '../shared/feature/feature';
import { Slot } from '../shared/feature/Slot';
import type { SignedInState } from '../shared/session/Session';
import { useSignedInState } from '../shared/session/SessionContext';
import { colors } from '../shared/theme';
import { features } from './features';
import { overrideStackRouter } from './stackRouter';
import { useIsReduceMotionEnabled } from './useIsReduceMotionEnabled';

const Stack = createNativeStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const allScreens = features.flatMap(feature => feature.screens ?? []);

/** The first level is the one whose initial screen opens. */
function getAccessLevels(signedIn: SignedInState | null): ScreenAccess[] {
  if (!signedIn) {
    return ['signedOut'];
  }
  if (!signedIn.membership) {
    return ['user'];
  }
  return signedIn.membership.role === 'admin' ? ['member', 'admin', 'user'] : ['member', 'user'];
}

/** The one native stack. It holds only the screens that the current user may open. */
export function MainNavigator(): ReactNode {
  const signedIn = useSignedInState();
  const animation = useIsReduceMotionEnabled() ? 'none' : 'default';
  const accessLevels = getAccessLevels(signedIn);
  const screens = allScreens.filter(screen => accessLevels.includes(screen.access));
  const initialRouteName = screens.find(
    screen => screen.isInitial && screen.access === accessLevels[0],
  )?.name;
  const initialState = signedIn?.destination && {
    routes: [{ name: 'Home' }, signedIn.destination],
  };

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={initialRouteName}
        UNSTABLE_router={overrideStackRouter}
        screenOptions={{ headerShown: false, animation }}
      >
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType<object>} />
        ))}
      </Stack.Navigator>
      {signedIn?.membership && <Slot name="background" />}
    </NavigationContainer>
  );
}
