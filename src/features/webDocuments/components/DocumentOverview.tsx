import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDateTime } from '../../../shared/utils/siteTime';
import type { WebDocument } from '../services/documents';
import { formatValidity } from '../services/documentText';
import type { WebDocumentViewModel } from '../viewmodels/useWebDocumentViewModel';
import { WebDocumentLink } from './WebDocumentLink';

interface Props {
  document: WebDocument;
  model: WebDocumentViewModel;
}

/** Everything above a document's risk rows. */
export function DocumentOverview({ document, model }: Props): ReactNode {
  const { t } = useTranslation('webDocuments');
  const today = useToday();
  const { title, sections, trainingContent, riskRows, updatedAt } = document;
  const textSections = trainingContent
    ? [...sections, { heading: t('trainingContent'), body: trainingContent }]
    : sections;
  const rowCounts = { all: riskRows.length, high: model.highRowCount };
  return (
    <>
      <Card>
        <ThemedText variant="header" role="heading">
          {title}
        </ThemedText>
        <ThemedText variant="secondary">
          {`${formatValidity(document)}\n${t('updated', { time: formatDateTime(updatedAt, today) })}`}
        </ThemedText>
      </Card>
      {textSections.map(({ heading, body }, index) => (
        <Card key={index}>
          {heading ? (
            <ThemedText variant="rowTitle" role="heading">
              {heading}
            </ThemedText>
          ) : null}
          <ThemedText>{body}</ThemedText>
        </Card>
      ))}
      {model.linkedDocumentIds.length > 0 && (
        <Section title={t('linkedDocuments')}>
          <RowGroup>
            {model.linkedDocumentIds.map(id => (
              <WebDocumentLink key={id} documentId={id} />
            ))}
          </RowGroup>
        </Section>
      )}
      {rowCounts.all > 0 && (
        <Section title={t('hazards')}>
          <ThemedText variant="secondary">{t('levelScale')}</ThemedText>
          {rowCounts.high > 0 && rowCounts.high < rowCounts.all && (
            <ChipGroup>
              {(['all', 'high'] as const).map(rowFilter => (
                <Chip
                  key={rowFilter}
                  label={t(`${rowFilter}Rows`, { rowCount: rowCounts[rowFilter] })}
                  isSelected={model.rowFilter === rowFilter}
                  onPress={() => model.setRowFilter(rowFilter)}
                />
              ))}
            </ChipGroup>
          )}
        </Section>
      )}
    </>
  );
}
