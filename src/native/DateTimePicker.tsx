import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../shared/components/Button';
import { Dialog } from '../shared/components/Dialog';
import type { DateTimePickerProps } from '../shared/device/device';
import { spacing } from '../shared/theme';
import { formatPickerDate, parsePickerDates } from './pickerDates';

/** The iOS picker is an inline view with no buttons, so a dialog holds it. */
export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, onConfirm, onCancel } = props;
  const { t, i18n } = useTranslation();
  const { value, maximumDate } = parsePickerDates(props);
  const [selection, setSelection] = useState(value);
  return (
    <Dialog title={title} onClose={onCancel}>
      <View style={styles.picker}>
        <NativeDateTimePicker
          mode={mode}
          display="spinner"
          locale={i18n.language}
          value={selection}
          maximumDate={maximumDate}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </View>
      <Button label={t('done')} onPress={() => onConfirm(formatPickerDate(mode, selection))} />
      <Button label={t('cancel')} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The wheels are about 320 points wide, so they take the dialog's padding too.
  picker: { alignItems: 'center', marginHorizontal: -spacing.xxl, overflow: 'hidden' },
});
