import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { useToast } from '../../../shared/components/Toast';
import { TextField } from '../../../shared/forms/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRecord } from '../../../shared/sync/useRecords';
import { useAppendNoteForm } from '../viewmodels/useAppendNoteForm';

export function AppendNoteScreen({ navigation, route }: ScreenProps<'AppendNote'>): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'signatures', 'common']);
  const showToast = useToast();
  const { documentId } = route.params;
  const isTbm = useRecord('signedDocument', documentId)?.kind === 'tbm';
  const form = useAppendNoteForm(documentId, () => {
    showToast(t('common:saved'));
    navigation.goBack();
  });
  return (
    <FormContainer
      title={t('addNote')}
      form={form}
      footer={
        <Button
          label={t('common:save')}
          icon="check"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Card>
        {isTbm && (
          <ChipGroup>
            {(['note', 'closingMeeting'] as const).map(kind => (
              <Chip
                key={kind}
                label={t(`signatures:noteKinds.${kind}`)}
                isSelected={form.values.kind === kind}
                onPress={() => form.updateValues({ kind })}
              />
            ))}
          </ChipGroup>
        )}
        <TextField
          label={t(
            form.values.kind === 'closingMeeting'
              ? 'closingMeetingLabel'
              : 'signatures:fields.content',
          )}
          isRequired
          multiline
          hint={t('noteHint')}
          maxCharacterCount={inputLimits.AppendNoteInput.text.max}
          value={form.values.text}
          error={form.errors.text}
          onChangeText={text => form.updateValues({ text })}
        />
      </Card>
    </FormContainer>
  );
}
