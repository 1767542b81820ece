import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { WebDocument } from '../services/documents';
import { formatRiskCounts, KIND_ICONS } from '../services/documentText';

/** Leads with the kind, because that is in the reader's language and the title may not be. */
export function DocumentRow({ document }: { document: WebDocument }): ReactNode {
  const { t } = useTranslation('webDocuments');
  const navigation = useStackNavigation();
  return (
    <Row
      title={t(`kinds.${document.kind}`)}
      subtitle={[document.title, formatRiskCounts(document)].filter(Boolean).join('\n')}
      leading={<IconBadge icon={KIND_ICONS[document.kind]} />}
      onPress={() => navigation.push('WebDocument', { documentId: document.id })}
    />
  );
}
