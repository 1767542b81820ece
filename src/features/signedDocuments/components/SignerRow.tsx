import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { Row } from '../../../shared/components/Row';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { joinDetails } from '../../../shared/utils/text';
import { useListLabel } from '../../lists';
import { RequestStatusPill, SignatureDetails, type SignatureRequest } from '../../signatures';

/** Opens the pad for a signer who has not signed, and the signature of one who has. */
export const SignerRow = memo(function SignerRow({
  request,
}: {
  request: SignatureRequest;
}): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);
  const navigation = useStackNavigation();
  const getCrewLabel = useListLabel('crews');
  const [isSignatureOpen, setIsSignatureOpen] = useState(false);
  const { docId, userId, userName, crew, signerRole, status, signature } = request;
  const name = getDisplayName(userName);
  const witnessName = signature?.witnessName ?? null;
  const isPending = status === 'pending';
  return (
    <>
      <Row
        title={name}
        subtitle={joinDetails(
          crew && getCrewLabel(crew),
          witnessName !== null && t('witnessedBy', { name: getDisplayName(witnessName) }),
        )}
        leading={<Avatar name={userName} tone={isPending ? 'warning' : 'info'} />}
        trailing={<RequestStatusPill request={request} />}
        onPress={() =>
          isPending
            ? navigation.navigate('SignDocument', {
                documentId: docId,
                signerId: userId,
                signerRole,
              })
            : setIsSignatureOpen(true)
        }
      />
      {isSignatureOpen && (
        <Dialog title={name} onClose={() => setIsSignatureOpen(false)}>
          <SignatureDetails request={request} />
          <Button
            label={t('common:close')}
            variant="secondary"
            onPress={() => setIsSignatureOpen(false)}
          />
        </Dialog>
      )}
    </>
  );
});
