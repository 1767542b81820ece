import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Notice } from '../../../shared/components/Notice';
import { Row, RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { LANGUAGE_NAMES } from '../../../shared/i18n/languages';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useAllQueuedWrites } from '../../../shared/sync/useQueue';
import { LanguageDialog } from '../../auth';
import { useAccountActions } from '../viewmodels/useAccountActions';

type DialogName = 'language' | 'otherPhones' | 'signOut' | 'deletion';

export function AccountRows(): ReactNode {
  const { t } = useTranslation('settings');
  const { language } = useLanguage();
  const actions = useAccountActions();
  const unsentCount = useAllQueuedWrites().length;
  const [dialogName, setDialogName] = useState<DialogName>();
  const closeDialog = (): void => setDialogName(undefined);

  return (
    <Section title={t('account')}>
      <RowGroup>
        <Row
          leading={<IconBadge icon="globe" />}
          title={t('language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setDialogName('language')}
        />
        <Row
          leading={<IconBadge icon="smartphone" tone="neutral" />}
          title={t('otherPhones.label')}
          onPress={() => setDialogName('otherPhones')}
        />
        <Row
          leading={<IconBadge icon="log-out" tone="neutral" />}
          title={t('signOut.label')}
          onPress={() => setDialogName('signOut')}
        />
      </RowGroup>
      <Button
        label={t('deletion.label')}
        variant="dangerLink"
        onPress={() => setDialogName('deletion')}
      />

      {dialogName === 'language' && <LanguageDialog onClose={closeDialog} />}
      {dialogName === 'otherPhones' && (
        <ConfirmDialog
          icon="smartphone"
          title={t('otherPhones.label')}
          message={t('otherPhones.message')}
          confirmLabel={t('signOut.label')}
          onConfirm={actions.signOutOtherPhones}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'signOut' && (
        <ConfirmDialog
          icon="log-out"
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.label')}
          onConfirm={actions.signOut}
          onClose={closeDialog}
        >
          {unsentCount > 0 && (
            <Notice tone="warning" icon="cloud-off" text={t('signOut.unsent', { unsentCount })} />
          )}
        </ConfirmDialog>
      )}
      {dialogName === 'deletion' && (
        <ConfirmDialog
          icon="trash-2"
          tone="danger"
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('deletion.confirm')}
          onConfirm={actions.deleteAccount}
          onClose={closeDialog}
        >
          <Notice tone="neutral" icon="archive" text={t('deletion.retained')} />
          {unsentCount > 0 && (
            <Notice tone="warning" icon="cloud-off" text={t('unsentLost', { unsentCount })} />
          )}
        </ConfirmDialog>
      )}
    </Section>
  );
}
