import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const EXIT_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * Makes `goBack` and `replace` act on the screen that calls them, and do nothing once it is closed.
 * By default they act on the top screen, which after a slow save can be another one, even Home.
 */
export function overrideStackRouter<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      if (!action.source || !EXIT_ACTION_TYPES.includes(action.type)) {
        return router.getStateForAction(state, action, options);
      }
      const isSourceOpen = state.routes.some(route => route.key === action.source);
      return isSourceOpen
        ? router.getStateForAction(state, { ...action, target: state.key }, options)
        : state;
    },
  };
}
