import { useState, type ReactNode } from 'react';
import { useDevice } from '../device/DeviceContext';
import { formatDate, formatTime, getSiteDate } from '../utils/siteTime';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

interface Props extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; the empty string is no value. */
  value: string;
  onChange(value: string): void;
}

export function DateTimeField({ mode, value, onChange, ...field }: Props): ReactNode {
  const { DateTimePicker, clock } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  return (
    <FieldFrame {...field}>
      <PickerBox
        label={field.label}
        text={value && isDate ? formatDate(value, 'withYear') : value}
        icon={isDate ? 'calendar' : 'clock'}
        isInvalid={!!field.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={field.label}
          value={value || (isDate ? getSiteDate(clock.now()) : formatTime(clock.now()))}
          onCancel={() => setIsOpen(false)}
          onConfirm={newValue => {
            setIsOpen(false);
            onChange(newValue);
          }}
        />
      )}
    </FieldFrame>
  );
}
