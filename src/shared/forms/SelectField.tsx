import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { colors } from '../theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

export interface SelectOption {
  value: string;
  label: string;
}

interface Props extends FieldProps {
  options: SelectOption[];
  /** The empty string is no choice. */
  value: string;
  onChange(value: string): void;
}

/** The platform's picker: a wheel in a dialog on iOS, and elsewhere a list that opens on a tap. */
export function SelectField({ options, value, onChange, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  // A stored value stays selectable after its entry is removed from the site's list.
  const isListed = value === '' || options.some(option => option.value === value);
  const allOptions = isListed ? options : [{ value, label: value }, ...options];
  const selectedLabel = allOptions.find(option => option.value === value)?.label;
  // On Android a label replaces the picker's text, so TalkBack would not read the selection.
  const accessibilityLabel =
    Platform.OS === 'android' ? `${field.label}: ${selectedLabel ?? t('choose')}` : field.label;

  const picker = (
    <Picker
      accessibilityLabel={accessibilityLabel}
      prompt={field.label}
      selectedValue={value}
      onValueChange={newValue => newValue !== value && onChange(newValue)}
      style={hasWheel ? undefined : styles.overlay}
      itemStyle={styles.wheelItem}
    >
      <Picker.Item value="" label={t('choose')} />
      {allOptions.map(option => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...field}>
      <View>
        <PickerBox
          label={field.label}
          text={selectedLabel}
          isInvalid={!!field.error}
          onPress={hasWheel ? () => setIsWheelOpen(true) : undefined}
        />
        {!hasWheel && picker}
      </View>
      {isWheelOpen && (
        <Dialog title={field.label} onClose={() => setIsWheelOpen(false)}>
          {picker}
          <Button label={t('done')} onPress={() => setIsWheelOpen(false)} />
        </Dialog>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Not 0: Android hides a fully transparent view from screen readers.
  overlay: { ...StyleSheet.absoluteFillObject, opacity: 0.004, color: colors.transparent },
  wheelItem: { color: colors.text },
});
