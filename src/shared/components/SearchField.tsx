import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, spacing, targetSize, typography } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="search" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable aria-label={t('clear')} onPress={() => onChangeText('')} style={styles.clear}>
          <Icon name="x" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: targetSize.minimum,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
