import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { Touchable } from '../components/Touchable';
import { colors, spacing } from '../theme';
import { inputStyles } from './FieldFrame';

interface Props {
  label: string;
  /** The chosen value's text; the placeholder shows without it. */
  text?: string;
  icon?: IconName;
  isInvalid: boolean;
  /** Absent when a transparent control above the box takes the press. */
  onPress?(): void;
}

/** The closed state of a field whose value is chosen, not typed. */
export function PickerBox({
  label,
  text,
  icon = 'chevron-down',
  isInvalid,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const style = [inputStyles.box, styles.box, isInvalid && inputStyles.invalid];
  const content = (
    <>
      <ThemedText color={text ? colors.text : colors.placeholder} style={styles.text}>
        {text || t('choose')}
      </ThemedText>
      <Icon name={icon} />
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={`${label}: ${text || t('choose')}`}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style} aria-hidden>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
