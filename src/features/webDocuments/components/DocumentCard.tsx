import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconBadge } from '../../../shared/components/IconBadge';
import { RowContent } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { joinDetails } from '../../../shared/utils/text';
import type { WebDocument } from '../services/documents';
import { formatRiskCounts, formatValidity, KIND_ICONS } from '../services/documentText';

export const DocumentCard = memo(function DocumentCard({
  document,
}: {
  document: WebDocument;
}): ReactNode {
  const { t } = useTranslation('webDocuments');
  const navigation = useStackNavigation();
  const summary = joinDetails(t(`kinds.${document.kind}`), formatRiskCounts(document));
  return (
    <Card onPress={() => navigation.navigate('WebDocument', { documentId: document.id })}>
      <RowContent
        title={document.title}
        subtitle={`${summary}\n${formatValidity(document)}`}
        leading={<IconBadge icon={KIND_ICONS[document.kind]} />}
        trailing={<Icon name="chevron-right" />}
      />
    </Card>
  );
});
