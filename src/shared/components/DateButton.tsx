import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { HeaderButton } from './HeaderButton';

interface Props {
  date: string;
  maximumDate?: string;
  onChange(date: string): void;
}

/** The header's calendar button, on a screen that shows one date. */
export function DateButton({ date, maximumDate, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton icon="calendar" label={t('chooseDate')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={t('chooseDate')}
          value={date}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={value => {
            setIsOpen(false);
            onChange(value);
          }}
        />
      )}
    </>
  );
}
