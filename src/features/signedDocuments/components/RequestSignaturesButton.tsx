import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useOpenDraft } from '../viewmodels/useOpenDraft';

/** Opens a draft with a copy of the risk assessment `documentId`. */
export function RequestSignaturesButton({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const navigation = useStackNavigation();
  const { openDraft, busyKey } = useOpenDraft(draftId =>
    navigation.push('SignedDocument', { documentId: draftId }),
  );
  return (
    <Button
      label={t('requestSignatures')}
      icon="edit-3"
      isBusy={busyKey !== undefined}
      onPress={() => openDraft('riskAssessment', documentId)}
    />
  );
}
