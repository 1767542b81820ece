import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** Opens the keyboard over a viewport from 100 to 400, and returns the `scrollTo` mock. */
function openKeyboard({ inputTop }) {
  const scrollTo = jest.fn();
  const { result } = renderHook(() =>
    useScrollToFocusedInput({ current: { scrollTo } }, { current: {} }),
  );
  result.current.onLayout({ nativeEvent: { layout: { height: 300 } } });
  result.current.onScroll({ nativeEvent: { contentOffset: { y: 100 } } });
  TextInput.State.currentlyFocusedInput = () => ({
    measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 300, 96),
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

it('scrolls a covered input to just above the keyboard', () => {
  expect(openKeyboard({ inputTop: 500 })).toHaveBeenCalledWith({ y: 312 });
});

it('does not scroll when the input is visible', () => {
  expect(openKeyboard({ inputTop: 150 })).not.toHaveBeenCalled();
});
