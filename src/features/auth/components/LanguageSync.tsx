import { useEffect, useState } from 'react';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useAccount, useApi } from '../../../shared/session/SessionContext';
import { useFeedState } from '../../../shared/sync/useRecords';

/** Tells the server the app's language, in which it writes the user's SMS. */
export function LanguageSync(): null {
  const api = useApi();
  const { language } = useLanguage();
  const [serverLanguage, setServerLanguage] = useState(useAccount().user.language);
  const isOnline = !useFeedState().errorCode;

  useEffect(() => {
    if (isOnline && language !== serverLanguage) {
      api.patch('/account', { body: { language } }).then(
        () => setServerLanguage(language),
        // The request is repeated at the next reconnect or launch.
        () => undefined,
      );
    }
  }, [api, isOnline, language, serverLanguage]);
  return null;
}
