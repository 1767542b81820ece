import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker as IosPicker } from './DateTimePicker';
import { DateTimePicker as AndroidPicker } from './DateTimePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: key => key, i18n: { language: 'ko' } }),
}));

const props = {
  mode: 'date',
  title: 'Expiry',
  value: '2027-01-11',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it.each([
    ['date', '2027-01-11', new Date(2027, 0, 11, 12)],
    ['time', '07:05', new Date(2001, 0, 1, 7, 5)],
  ])("opens on a %s in the phone's zone", (mode, value, expectedDate) => {
    render(<AndroidPicker {...props} mode={mode} value={value} />);

    expect(getDialogOptions().value).toEqual(expectedDate);
  });

  it.each([
    ['date', '2027-01-11', '2027-03-01'],
    ['time', '07:05', '00:30'],
  ])("confirms a %s in the phone's zone", (mode, value, expectedValue) => {
    render(<AndroidPicker {...props} mode={mode} value={value} />);

    getDialogOptions().onValueChange({}, new Date(2027, 2, 1, 0, 30));

    expect(props.onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  it('admits the whole of the maximum date', () => {
    render(<AndroidPicker {...props} maximumDate="2027-01-11" />);

    expect(getDialogOptions().maximumDate).toEqual(new Date(2027, 0, 11, 23, 59, 59, 999));
  });

  it('calls a new handler without opening the dialog again', () => {
    const onCancel = jest.fn();
    render(<AndroidPicker {...props} />);

    screen.rerender(<AndroidPicker {...props} onCancel={onCancel} />);
    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalled();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    render(<AndroidPicker {...props} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  function renderAndSelectDate() {
    render(<IosPicker {...props} />);
    act(() => NativeDateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 1)));
  }

  it('confirms the selection on Done', () => {
    renderAndSelectDate();

    fireEvent.press(screen.getByRole('button', { name: 'done' }));

    expect(props.onConfirm.mock.calls).toEqual([['2027-03-01']]);
  });

  it('discards the selection on Cancel', () => {
    renderAndSelectDate();

    fireEvent.press(screen.getByRole('button', { name: 'cancel' }));

    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
