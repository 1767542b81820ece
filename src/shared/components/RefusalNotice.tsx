import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../api/ApiError';
import { translateErrorCode } from '../i18n/errorMessages';
import { useStackNavigation } from '../navigation/routes';
import { Notice } from './Notice';

/** Why the server refused a queued write, with a link to the queue. */
export function RefusalNotice({ code }: { code: ErrorCode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      text={translateErrorCode(code)}
      action={{ label: t('view'), onPress: () => navigation.navigate('Queue') }}
    />
  );
}
