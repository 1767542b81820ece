import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { DetailItem } from '../../../shared/components/DetailItem';
import { joinDetails } from '../../../shared/utils/text';
import type { SignedDocument } from '../services/documents';

interface Props {
  document: SignedDocument;
  /** For a screen whose header truncates the title. */
  hasTitle?: boolean;
}

/** Every filled text field of a document. */
export function DocumentText({ document, hasTitle }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const { copy, controlChecks } = document;
  const checkLines = controlChecks.map(({ riskRowId, isApplied, action }) =>
    joinDetails(
      copy.riskRows.find(row => row.id === riskRowId)?.hazard,
      t(isApplied ? 'controlApplied' : 'controlNotApplied'),
      action,
    ),
  );
  const items = [
    { label: t('fields.title'), value: hasTitle ? document.title : '' },
    { label: t('fields.location'), value: document.location },
    {
      label: t('fields.leader'),
      value: joinDetails(document.leaderName, document.leaderOrganization, document.leaderPosition),
    },
    {
      label: t(document.kind === 'tbm' ? 'fields.workDescription' : 'fields.content'),
      value: document.description,
    },
    { label: t('fields.trainingContent'), value: copy.trainingContent },
    ...copy.sections.map(({ heading, body }) => ({ label: heading, value: body })),
    { label: t('fields.notes'), value: document.notes },
    { label: t('fields.controlChecks'), value: checkLines.join('\n') },
    { label: t('fields.inspectionResult'), value: document.inspectionResult },
  ].filter(item => item.value);
  return (
    items.length > 0 && (
      <Card>
        {items.map((item, index) => (
          <DetailItem key={index} {...item} />
        ))}
      </Card>
    )
  );
}
