import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { Row, RowGroup } from '../../../shared/components/Row';
import { ThemedText } from '../../../shared/components/ThemedText';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { TextField } from '../../../shared/forms/TextField';
import { selectCheckedRows } from '../services/draftValues';
import { DraftTextField, type DraftFieldProps } from './DraftFields';

const ERROR_KEYS_OUTSIDE_SECTION = ['attendeeIds', 'leaderId', 'notes', 'startTime', 'endTime'];

/** No answer is preselected, and a second tap withdraws one. */
function ControlCheckField({
  form,
  row,
}: Pick<DraftFieldProps, 'form'> & { row: Schemas['RiskRow'] }): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'signatures']);
  const check = form.values.controlChecks.find(candidate => candidate.riskRowId === row.id);

  function saveCheck(nextCheck?: Schemas['ControlCheck']): void {
    form.updateValues(({ controlChecks }) => ({
      controlChecks: controlChecks
        .filter(other => other.riskRowId !== row.id)
        .concat(nextCheck ?? []),
    }));
  }

  return (
    <FieldFrame label={row.hazard}>
      <ChipGroup>
        {[true, false].map(isApplied => (
          <Chip
            key={String(isApplied)}
            label={t(isApplied ? 'signatures:controlApplied' : 'signatures:controlNotApplied')}
            isSelected={check?.isApplied === isApplied}
            onPress={() =>
              saveCheck(
                check?.isApplied === isApplied
                  ? undefined
                  : { riskRowId: row.id, isApplied, action: check?.action ?? '' },
              )
            }
          />
        ))}
      </ChipGroup>
      {check?.isApplied === false && (
        <TextField
          label={t('actionTaken')}
          isRequired
          value={check.action}
          error={form.errors[`action:${row.id}`]}
          onChangeText={action => saveCheck({ ...check, action })}
        />
      )}
    </FieldFrame>
  );
}

/** The optional fields of the ministry's TBM form. They open by themselves to show an error. */
export function MinistryFields({ document, form }: DraftFieldProps): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'signatures']);
  const [isOpen, setIsOpen] = useState(false);
  const hasError = Object.entries(form.errors).some(
    ([key, error]) => error && !ERROR_KEYS_OUTSIDE_SECTION.includes(key),
  );
  if (hasError && !isOpen) {
    setIsOpen(true);
  }
  const rows = selectCheckedRows(document, form.values);
  return (
    <>
      <RowGroup>
        <Row
          title={t('ministryFields')}
          subtitle={t('ministryFieldsHint')}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setIsOpen(!isOpen)}
        />
      </RowGroup>
      {isOpen && (
        <Card>
          <DraftTextField form={form} name="location" label={t('signatures:fields.location')} />
          <DraftTextField
            form={form}
            name="description"
            label={t('signatures:fields.workDescription')}
            multiline
          />
          <DraftTextField form={form} name="leaderOrganization" label={t('leaderOrganization')} />
          <DraftTextField form={form} name="leaderPosition" label={t('leaderPosition')} />
          {rows.length > 0 && (
            <ThemedText variant="rowTitle" role="heading">
              {t('signatures:fields.controlChecks')}
            </ThemedText>
          )}
          {rows.map(row => (
            <ControlCheckField key={row.id} form={form} row={row} />
          ))}
          <DraftTextField
            form={form}
            name="inspectionResult"
            label={t('signatures:fields.inspectionResult')}
            multiline
          />
        </Card>
      )}
    </>
  );
}
