import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Section } from '../../../shared/components/Section';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors } from '../../../shared/theme';
import { TBM_MINUTE_OPTIONS } from '../services/draftValues';
import { DraftTextField, LeaderField, TimeFields, type DraftFieldProps } from './DraftFields';
import { HazardsSection } from './HazardsSection';
import { MinistryFields } from './MinistryFields';

/** The read-only copy and the editable fields of a TBM log or a risk assessment. */
export function CopiedDocumentFields(props: DraftFieldProps): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'signatures']);
  const { document, form } = props;
  const { trainingContent } = document.copy;
  const isTbm = document.kind === 'tbm';
  return (
    <>
      {isTbm && (
        <Section title={t('signatures:fields.trainingContent')}>
          <Card>
            <ThemedText color={trainingContent ? colors.text : colors.textSecondary}>
              {trainingContent || t('noTrainingContent')}
            </ThemedText>
          </Card>
        </Section>
      )}
      <HazardsSection
        document={document}
        keyRiskRowId={form.values.keyRiskRowId}
        isKeyEditable={isTbm}
      />
      <Card>
        <DraftTextField form={form} name="notes" label={t('signatures:fields.notes')} multiline />
        {isTbm && <TimeFields form={form} minuteOptions={TBM_MINUTE_OPTIONS} />}
        <LeaderField {...props} />
      </Card>
      {isTbm && <MinistryFields {...props} />}
    </>
  );
}
