import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/shared/components/Button';
import { Dialog } from '../../src/shared/components/Dialog';
import type { DateTimePickerProps } from '../../src/shared/device/device';
import { colors, radius } from '../../src/shared/theme';

const inputStyle = {
  font: '20px "Segoe UI"',
  padding: 14,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radius.control,
};

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  return (
    <Dialog title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        max={maximumDate}
        onChange={event => setText(event.target.value)}
        style={inputStyle}
      />
      <Button label={t('done')} onPress={() => onConfirm(text || value)} />
      <Button label={t('cancel')} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
