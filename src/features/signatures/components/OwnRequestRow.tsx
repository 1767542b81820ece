import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { KIND_ICONS } from '../services/documents';
import { formatRequestTime, type SignatureRequest } from '../services/signatureRequests';
import { useDocumentTitle } from '../viewmodels/useDocumentTitle';
import { RequestStatusPill } from './RequestStatusPill';

/** One of the signed-in user's requests, in a `RowGroup`. */
export function OwnRequestRow({ request }: { request: SignatureRequest }): ReactNode {
  const { t } = useTranslation('signatures');
  const navigation = useStackNavigation();
  const today = useToday();
  const getTitle = useDocumentTitle();
  const { docId, docKind, docTitle, docDate, signerRole } = request;
  const title = joinDetails(t(`kinds.${docKind}`), signerRole === 'leader' && t('fields.leader'));
  const documentTitle = getTitle(docKind, docTitle);
  const openRequest = (): void =>
    navigation.navigate('SignDocument', { documentId: docId, signerRole });

  if (request.status === 'signed') {
    return (
      <Row
        title={title}
        subtitle={joinDetails(formatDate(docDate, 'short'), documentTitle)}
        leading={<IconBadge icon={KIND_ICONS[docKind]} />}
        trailing={<RequestStatusPill request={request} />}
        onPress={openRequest}
      />
    );
  }
  return (
    <Row
      title={title}
      subtitle={joinDetails(
        documentTitle,
        t('requested', { time: formatRequestTime(request, today) }),
        request.isLate && t('late'),
      )}
      leading={<IconBadge icon="edit-3" tone="warning" />}
      trailing={
        <Button
          label={t('sign')}
          accessibilityLabel={`${t('sign')}: ${title}, ${documentTitle}`}
          size="compact"
          onPress={openRequest}
        />
      }
    />
  );
}
