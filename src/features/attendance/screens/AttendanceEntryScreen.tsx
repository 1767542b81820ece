import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { Notice } from '../../../shared/components/Notice';
import { DateTimeField } from '../../../shared/forms/DateTimeField';
import { TextField } from '../../../shared/forms/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { EntryAnswerField } from '../components/EntryAnswerField';
import { EMPTY_DECLARATION } from '../services/declaration';
import { REASON_LIMIT, useEntryViewModel } from '../viewmodels/useEntryViewModel';

const ENTRY_REASON_KEYS = ['noPhone', 'forgot'] as const;
const CORRECTION_REASON_KEYS = ['mistake', 'forgot'] as const;

export function AttendanceEntryScreen({ route }: ScreenProps<'AttendanceEntry'>): ReactNode {
  const { t } = useTranslation('attendance');
  const today = useToday();
  const { mode, date } = route.params;
  const { workerName, hasConsent, isAnswerRequired, fields, form, updateFields, updateReason } =
    useEntryViewModel(route.params);
  const { errors } = form;
  const reasons = (mode === 'correction' ? CORRECTION_REASON_KEYS : ENTRY_REASON_KEYS).map(key =>
    t(`entry.reasons.${key}`),
  );
  const hasCheckOut = mode === 'checkOut' || fields.checkOutTime !== '';
  return (
    <FormContainer
      title={t(`entry.${mode}`)}
      subtitle={joinDetails(workerName, formatChosenDate(date, today))}
      form={form}
      footer={
        <Button
          label={t('entry.submit')}
          icon="check"
          onPress={form.submitForm}
          isBusy={form.isSubmitting}
        />
      }
    >
      {!hasConsent && <Notice tone="info" icon="lock" text={t('entry.noConsent')} />}
      {mode !== 'checkOut' && (
        <Card>
          <DateTimeField
            mode="time"
            label={t('entry.checkInTime')}
            isRequired
            error={errors.checkInTime}
            value={fields.checkInTime}
            onChange={checkInTime => updateFields({ checkInTime })}
          />
          {hasConsent && (
            <EntryAnswerField
              kind="abnormalHealth"
              isRequired={isAnswerRequired}
              declaration={fields.health}
              errors={errors}
              onChange={health => updateFields({ health })}
            />
          )}
        </Card>
      )}
      {mode !== 'checkIn' && (
        <Card>
          <DateTimeField
            mode="time"
            label={t('entry.checkOutTime')}
            isRequired={mode === 'checkOut'}
            error={errors.checkOutTime}
            value={fields.checkOutTime}
            onChange={checkOutTime => updateFields({ checkOutTime })}
          />
          {hasCheckOut && (
            <DateTimeField
              mode="date"
              label={t('entry.checkOutDate')}
              value={fields.checkOutDate}
              onChange={checkOutDate => updateFields({ checkOutDate })}
            />
          )}
          {hasCheckOut && hasConsent && (
            <EntryAnswerField
              kind="injury"
              isRequired={isAnswerRequired}
              declaration={fields.injury}
              errors={errors}
              onChange={injury => updateFields({ injury })}
            />
          )}
          {hasCheckOut && mode === 'correction' && (
            <Button
              label={t('entry.removeCheckOut')}
              variant="dangerLink"
              size="compact"
              onPress={() => updateFields({ checkOutTime: '', injury: EMPTY_DECLARATION })}
            />
          )}
        </Card>
      )}
      <Card>
        <TextField
          label={t('entry.reason')}
          isRequired
          hint={t('entry.reasonHelp')}
          maxCharacterCount={REASON_LIMIT.max}
          error={errors.reason}
          value={form.values.reason}
          onChangeText={updateReason}
        >
          <ChipGroup>
            {reasons.map(reason => (
              <Chip
                key={reason}
                label={reason}
                isSelected={reason === form.values.reason}
                onPress={() => updateReason(reason)}
              />
            ))}
          </ChipGroup>
        </TextField>
      </Card>
    </FormContainer>
  );
}
