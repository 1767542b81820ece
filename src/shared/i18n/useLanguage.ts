import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import { useDevice } from '../device/DeviceContext';
import { savePreference } from '../session/preferences';
import { getLanguage, type Language } from './languages';

function subscribeToLanguage(onChange: () => void): () => void {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

/** List rows call this several times each, so it avoids the mount cost of `useTranslation`. */
export function useLanguage(): {
  language: Language;
  changeLanguage(language: Language): Promise<void>;
} {
  const device = useDevice();
  return {
    language: useSyncExternalStore(subscribeToLanguage, getLanguage),
    async changeLanguage(language) {
      await i18next.changeLanguage(language);
      await savePreference(device, 'language', language);
    },
  };
}
