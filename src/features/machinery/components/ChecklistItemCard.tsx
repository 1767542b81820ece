import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Pill } from '../../../shared/components/Pill';
import { ThemedText } from '../../../shared/components/ThemedText';
import { Touchable } from '../../../shared/components/Touchable';
import { FieldError, inputStyles } from '../../../shared/forms/FieldFrame';
import { InvalidFieldAnchor } from '../../../shared/forms/InvalidFieldAnchor';
import { colors, spacing, targetSize, typography } from '../../../shared/theme';
import type { DraftItem } from '../services/drafts';
import { getChecklistLabel } from '../services/labels';
import { ResultSelector } from './ResultSelector';

interface Props {
  number: number;
  item: DraftItem;
  error?: string;
  /** The note with which this item failed the inspection that is being repeated. */
  previousNote?: string;
  onChange(changes: Partial<DraftItem>): void;
}

export function ChecklistItemCard({
  number,
  item,
  error,
  previousNote,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('machinery');
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const isFailed = item.result === 'fail';
  const hasNoteField = isFailed || isNoteRequested || item.note !== '';
  const title = `${number}. ${getChecklistLabel(item)}`;
  return (
    <InvalidFieldAnchor isInvalid={!!error}>
      <Card style={!!error && inputStyles.invalid}>
        <View style={styles.header}>
          <ThemedText variant="rowTitle" style={styles.title}>
            {title}
          </ThemedText>
          {!hasNoteField && (
            <Touchable
              aria-label={t('addNote', { number })}
              onPress={() => setIsNoteRequested(true)}
              style={styles.noteButton}
            >
              <Icon name="message-square" size={18} />
            </Touchable>
          )}
        </View>
        {previousNote && (
          <Pill
            isStrip
            tone="warning"
            icon="alert-triangle"
            label={t('previousFailure', { note: previousNote })}
          />
        )}
        <ResultSelector
          label={title}
          value={item.result}
          onChange={result => onChange({ result })}
        />
        {hasNoteField && (
          <TextInput
            multiline
            autoFocus={isNoteRequested}
            aria-label={t('noteLabel', { number })}
            placeholder={t(isFailed ? 'failNotePlaceholder' : 'notePlaceholder')}
            placeholderTextColor={colors.placeholder}
            maxFontSizeMultiplier={2}
            value={item.note}
            onFocus={() => setIsNoteRequested(true)}
            onChangeText={note => onChange({ note })}
            style={[inputStyles.box, styles.note]}
          />
        )}
        {error && <FieldError message={error} />}
      </Card>
    </InvalidFieldAnchor>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // The negative margins keep a full-size target without making the title row taller.
  noteButton: {
    width: targetSize.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -13,
    marginRight: -spacing.md,
  },
  note: { fontSize: typography.body.fontSize, color: colors.text, textAlignVertical: 'top' },
});
