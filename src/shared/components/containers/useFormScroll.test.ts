import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, TextInput } from 'react-native';
import { useFormScroll } from './useFormScroll';

function createField({ top, height = 96 }) {
  return { measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, height) };
}

/** Renders a form whose viewport spans 100 to 400. */
function renderForm() {
  const scrollTo = jest.fn();
  const [scrollRef, contentRef] = [{ current: { scrollTo } }, { current: {} }];
  const { result, rerender } = renderHook(count => useFormScroll(scrollRef, contentRef, count), {
    initialProps: 0,
  });
  const { scrollProps, invalidFields } = result.current;
  scrollProps.onLayout({ nativeEvent: { layout: { height: 300 } } });
  scrollProps.onScroll({ nativeEvent: { contentOffset: { y: 100 } } });
  return {
    scrollTo,
    openKeyboard(input) {
      TextInput.State.currentlyFocusedInput = () => createField(input);
      return act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));
    },
    submitInvalidFields(fields) {
      fields.forEach(field => invalidFields.add(createField(field)));
      return act(async () => rerender(1));
    },
  };
}

it('scrolls a covered input to just above the keyboard', async () => {
  const { openKeyboard, scrollTo } = renderForm();

  await openKeyboard({ top: 500 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 312, animated: true });
});

it('does not scroll when the focused input is visible', async () => {
  const { openKeyboard, scrollTo } = renderForm();

  await openKeyboard({ top: 150 });

  expect(scrollTo).not.toHaveBeenCalled();
});

it('scrolls to the topmost invalid field', async () => {
  const { submitInvalidFields, scrollTo } = renderForm();

  await submitInvalidFields([{ top: 900 }, { top: 532 }]);

  expect(scrollTo).toHaveBeenCalledWith({ y: 500, animated: true });
});

it('scrolls to the error of a field that is taller than the viewport', async () => {
  const { submitInvalidFields, scrollTo } = renderForm();

  await submitInvalidFields([{ top: 500, height: 400 }]);

  expect(scrollTo).toHaveBeenCalledWith({ y: 616, animated: true });
});

it('scrolls with no animation when the system reduces motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const { submitInvalidFields, scrollTo } = renderForm();

  await submitInvalidFields([{ top: 532 }]);

  expect(scrollTo).toHaveBeenCalledWith({ y: 500, animated: false });
});
