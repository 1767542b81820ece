import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardPaddingView } from './KeyboardPaddingView';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;

async function emitKeyboardEvents(action, screenY) {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  for (const phase of phases) {
    await act(async () =>
      DeviceEventEmitter.emit(`keyboard${phase}${action}`, { endCoordinates: { screenY } }),
    );
  }
}

async function renderWithOpenKeyboard() {
  render(<KeyboardPaddingView testID="page" />);
  fireEvent(screen.getByTestId('page'), 'layout', {
    persist() {},
    nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
  });
  await emitKeyboardEvents('Show', 500);
}

it('pads by the height of the open keyboard', async () => {
  await renderWithOpenKeyboard();

  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 300 });
});

it('leaves no padding after the keyboard closes', async () => {
  await renderWithOpenKeyboard();

  await emitKeyboardEvents('Hide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);

  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 0 });
});
