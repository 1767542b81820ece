import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailItem } from '../../../shared/components/DetailItem';
import { Notice } from '../../../shared/components/Notice';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useSite } from '../../../shared/session/SessionContext';
import { useToday } from '../../../shared/sync/useServerTime';
import { colors, radius } from '../../../shared/theme';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { FileImage } from '../../files';
import { getSignedAt, type SignatureRequest } from '../services/signatureRequests';

/** The image, times and witness of a signed request, for use inside a `Card` or a `Dialog`. */
export function SignatureDetails({ request }: { request: SignatureRequest }): ReactNode {
  const { t } = useTranslation('signatures');
  const { role } = useSite();
  const today = useToday();
  const { signature, queued } = request;
  const signedAt = getSignedAt(request);
  const witnessName = signature?.witnessName ?? null;
  // A witnessed image is the witness's file, which a worker cannot read.
  const isImageReadable = role === 'admin' || witnessName === null;
  const fileId = queued?.fileId ?? signature?.fileId;
  return (
    <>
      {fileId && isImageReadable && (
        <View
          accessible
          role="img"
          aria-label={t('signatureOf', { name: getDisplayName(request.userName) })}
        >
          <FileImage fileId={fileId} size="full" resizeMode="contain" style={styles.image} />
        </View>
      )}
      {!isImageReadable && <Notice tone="success" icon="check" text={t('witnessedImage')} />}
      {signedAt && <DetailItem label={t('signedAt')} value={formatDateTime(signedAt, today)} />}
      {signature && (
        <DetailItem label={t('receivedAt')} value={formatDateTime(signature.receivedAt, today)} />
      )}
      {witnessName !== null && (
        <DetailItem label={t('witness')} value={getDisplayName(witnessName)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    height: 150,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
