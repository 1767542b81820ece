import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { Notice } from '../../../shared/components/Notice';
import { DateTimeField } from '../../../shared/forms/DateTimeField';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { formatDateRange } from '../../../shared/utils/dateRanges';
import { FormatOption } from '../components/FormatOption';
import { MAX_DAY_COUNT, RANGE_PRESETS } from '../services/dateRanges';
import { useExportFormViewModel } from '../viewmodels/useExportFormViewModel';

const FORMATS = ['pdf', 'xlsx'] as const;
const DATE_FIELDS = ['firstDate', 'lastDate'] as const;

export function ExportFormScreen(): ReactNode {
  const { t } = useTranslation('exports');
  const { form, range, updateRange } = useExportFormViewModel();
  const { values, errors, updateValues } = form;
  const isCustom = typeof values.period !== 'string';
  return (
    <FormContainer
      form={form}
      title={t('newExport')}
      subtitle={formatDateRange(range.firstDate, range.lastDate)}
      footer={<Button label={t('create')} onPress={form.submitForm} isBusy={form.isSubmitting} />}
    >
      <Card>
        <FieldFrame label={t('period', { dayCount: MAX_DAY_COUNT })}>
          <ChipGroup>
            {RANGE_PRESETS.map(period => (
              <Chip
                key={period}
                label={t(`presets.${period}`)}
                isSelected={values.period === period}
                onPress={() => updateValues({ period })}
              />
            ))}
            <Chip label={t('chooseDates')} isSelected={isCustom} onPress={() => updateRange({})} />
          </ChipGroup>
        </FieldFrame>
        {isCustom &&
          DATE_FIELDS.map(field => (
            <DateTimeField
              key={field}
              mode="date"
              label={t(field)}
              isRequired
              value={range[field]}
              error={errors[field]}
              onChange={date => updateRange({ [field]: date })}
            />
          ))}
      </Card>
      <Card>
        <FieldFrame label={t('format')}>
          {FORMATS.map(format => (
            <FormatOption
              key={format}
              format={format}
              isSelected={values.format === format}
              onPress={() => updateValues({ format })}
            />
          ))}
        </FieldFrame>
      </Card>
      <Card>
        <FieldFrame label={t('healthNotes')}>
          <ChipGroup>
            {[false, true].map(includesHealthNotes => (
              <Chip
                key={String(includesHealthNotes)}
                label={t(includesHealthNotes ? 'include' : 'exclude')}
                isSelected={values.includesHealthNotes === includesHealthNotes}
                onPress={() => updateValues({ includesHealthNotes })}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
        {values.includesHealthNotes && (
          <Notice tone="warning" icon="lock" text={t('healthWarning')} />
        )}
      </Card>
    </FormContainer>
  );
}
