import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { savePreference } from '../session/preferences';
import { getLanguage, type Language } from './languages';

export function useLanguage(): {
  language: Language;
  changeLanguage(language: Language): Promise<void>;
} {
  const device = useDevice();
  const { i18n } = useTranslation();
  return {
    language: getLanguage(),
    async changeLanguage(language) {
      await i18n.changeLanguage(language);
      await savePreference(device, 'language', language);
    },
  };
}
