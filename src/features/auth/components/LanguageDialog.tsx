import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../shared/i18n/languages';
import { useLanguage } from '../../../shared/i18n/useLanguage';

export function LanguageDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { language, changeLanguage } = useLanguage();
  return (
    <Dialog icon="globe" title={t('language')} onClose={onClose}>
      {LANGUAGES.map(option => (
        <Button
          key={option}
          label={LANGUAGE_NAMES[option]}
          variant={option === language ? 'primary' : 'secondary'}
          icon={option === language ? 'check' : undefined}
          onPress={() => changeLanguage(option).finally(onClose)}
        />
      ))}
      <Button label={t('common:close')} variant="link" size="compact" onPress={onClose} />
    </Dialog>
  );
}
