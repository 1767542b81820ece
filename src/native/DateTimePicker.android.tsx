import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import type { DateTimePickerProps } from '../shared/device/device';
import { formatPickerDate, parsePickerDates } from './pickerDates';

/** Uses the imperative API: the library's component resets the selection on each render. */
export function DateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...parsePickerDates(latestProps.current),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => latestProps.current.onConfirm(formatPickerDate(mode, date)),
      onDismiss: () => latestProps.current.onCancel(),
      onError: () => latestProps.current.onCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
