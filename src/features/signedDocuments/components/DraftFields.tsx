import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../../shared/forms/DateTimeField';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { PickerBox } from '../../../shared/forms/PickerBox';
import { TextField } from '../../../shared/forms/TextField';
import type { Form } from '../../../shared/forms/useForm';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { spacing } from '../../../shared/theme';
import { MINUTE_MS } from '../../../shared/utils/siteTime';
import type { SignedDocument } from '../../signatures';
import {
  DRAFT_LIMITS,
  getDurationMs,
  getEndTime,
  type DraftTextFieldName,
  type DraftValues,
} from '../services/draftValues';
import type { Member } from '../services/members';
import { DurationChips } from './DurationChips';

export interface DraftFieldProps {
  document: SignedDocument;
  form: Form<DraftValues>;
  leader?: Member;
}

interface DraftTextFieldProps {
  form: Form<DraftValues>;
  name: DraftTextFieldName;
  label: string;
  isRequired?: boolean;
  multiline?: boolean;
}

export function DraftTextField({ form, name, ...field }: DraftTextFieldProps): ReactNode {
  return (
    <TextField
      {...field}
      value={form.values[name]}
      error={form.errors[name]}
      maxCharacterCount={field.multiline ? DRAFT_LIMITS[name].max : undefined}
      onChangeText={text => form.updateValues({ [name]: text })}
    />
  );
}

export function LeaderField({ document, form, leader }: DraftFieldProps): ReactNode {
  const { t } = useTranslation('signatures');
  const navigation = useStackNavigation();
  return (
    <FieldFrame label={t('fields.leader')} error={form.errors.leaderId}>
      <PickerBox
        label={t('fields.leader')}
        text={leader && getDisplayName(leader.name)}
        icon="chevron-right"
        isInvalid={!!form.errors.leaderId}
        onPress={() => navigation.navigate('LeaderPicker', { documentId: document.id })}
      />
    </FieldFrame>
  );
}

interface TimeFieldsProps {
  form: Form<DraftValues>;
  /** One-tap durations. */
  minuteOptions: number[];
  isRequired?: boolean;
}

export function TimeFields({ form, minuteOptions, isRequired }: TimeFieldsProps): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const { values, errors, updateValues } = form;
  const durationMs = getDurationMs(values);

  return (
    <>
      <View style={styles.times}>
        {(['startTime', 'endTime'] as const).map(name => (
          <View key={name} style={styles.time}>
            <DateTimeField
              mode="time"
              label={t(name)}
              isRequired={isRequired}
              value={values[name]}
              error={errors[name]}
              onChange={time => updateValues({ [name]: time })}
            />
          </View>
        ))}
      </View>
      {values.startTime !== '' && (
        <DurationChips
          minuteOptions={minuteOptions}
          minutes={durationMs && durationMs / MINUTE_MS}
          onChange={minutes =>
            updateValues({ endTime: minutes ? getEndTime(values, minutes) : '' })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  time: { flexGrow: 1, flexBasis: 120 },
});
