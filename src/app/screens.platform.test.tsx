import { NavigationContainerRefContext } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { useContext } from 'react';
import { saveBusySite } from '../../test/busySite';
import { renderApp } from '../../test/renderApp';
import { screenCases } from '../../test/screenCases';
import { openDestination } from '../shared/navigation/openDestination';
import { features } from './features';

const ROLES_BY_ACCESS = {
  signedOut: ['signedOut'],
  user: ['worker'],
  member: ['worker', 'admin'],
  admin: ['admin'],
};
const TEXT_HOST_TYPES = ['Text', 'TextInput'];

const registeredScreens = features.flatMap(feature => feature.screens ?? []);
const cases = registeredScreens.flatMap(({ name, access }) =>
  screenCases
    .filter(([caseName]) => caseName === name)
    .flatMap(([, expectedText, getParams]) =>
      ROLES_BY_ACCESS[access].map(role => ({ name, role, expectedText, getParams })),
    ),
);

let navigation;
function NavigationProbe() {
  navigation = useContext(NavigationContainerRefContext);
  return null;
}
features.push({ slots: { background: [NavigationProbe] } });

/** Lists what the test renderer and a browser accept, and a phone does not. */
function findNativeFaults(node, parentType?, isInsideAccessibleView = false) {
  if (typeof node === 'string') {
    return TEXT_HOST_TYPES.includes(parentType) ? [] : [`Text outside <Text>: "${node}"`];
  }
  const { accessible, accessibilityLabel, onClick } = node.props;
  return [
    ...(onClick && isInsideAccessibleView
      ? [`A control that VoiceOver cannot reach: "${accessibilityLabel}"`]
      : []),
    ...(node.children ?? []).flatMap(child =>
      findNativeFaults(child, node.type, isInsideAccessibleView || accessible),
    ),
  ];
}

beforeEach(() => jest.spyOn(console, 'error'));
afterEach(() => console.error.mockRestore());

it('has a case for each registered screen and for no other', () => {
  expect(new Set(screenCases.map(([name]) => name))).toEqual(
    new Set(registeredScreens.map(({ name }) => name)),
  );
});

it.each(cases)(
  'renders $name as $role with "$expectedText"',
  async ({ name, role, expectedText, getParams }) => {
    let site;
    await renderApp({ role, prepare: async app => void (site = await saveBusySite(app)) });

    if (role !== 'signedOut') {
      await act(async () => openDestination(navigation, { name, params: getParams?.(site) }));
    }

    expect(await screen.findAllByText(expectedText, { exact: false })).not.toEqual([]);
    expect(findNativeFaults(screen.toJSON())).toEqual([]);
    expect(console.error.mock.calls).toEqual([]);
  },
);
