import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { RowContent } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { KIND_ICONS, useDocumentTitle, type SignedDocument } from '../../signatures';
import { SigningProgressBar } from './SigningProgressBar';
import { StatusPill } from './StatusPill';

interface Props {
  document: SignedDocument;
  signedCount: number;
  /** The card names its own date only when that differs. */
  listDate: string;
}

export function DocumentCard({ document, signedCount, listDate }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const navigation = useStackNavigation();
  const getTitle = useDocumentTitle();
  const { id, kind, status, title, date, location, attendeeCount } = document;
  return (
    <Card onPress={() => navigation.navigate('SignedDocument', { documentId: id })}>
      <RowContent
        title={getTitle(kind, title)}
        subtitle={joinDetails(
          date !== listDate && formatChosenDate(date, listDate),
          title && t(`kinds.${kind}`),
          location,
        )}
        leading={<IconBadge icon={KIND_ICONS[kind]} />}
        trailing={<StatusPill status={status} />}
      />
      {status !== 'draft' && (
        <SigningProgressBar signedCount={signedCount} attendeeCount={attendeeCount} isOnLight />
      )}
    </Card>
  );
}
