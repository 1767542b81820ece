import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { RowContent } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { WebDocument } from '../services/documents';
import { formatRiskCounts, formatValidity, KIND_ICONS } from '../services/documentText';

export const DocumentCard = memo(function DocumentCard({
  document,
}: {
  document: WebDocument;
}): ReactNode {
  const { t } = useTranslation('webDocuments');
  const navigation = useStackNavigation();
  const lines = [t(`kinds.${document.kind}`), formatValidity(document), formatRiskCounts(document)];
  return (
    <Card onPress={() => navigation.navigate('WebDocument', { documentId: document.id })}>
      <RowContent
        title={document.title}
        subtitle={lines.filter(Boolean).join('\n')}
        leading={<IconBadge icon={KIND_ICONS[document.kind]} />}
        hasChevron
      />
    </Card>
  );
});
