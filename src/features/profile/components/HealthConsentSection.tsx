import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { IconBadge } from '../../../shared/components/IconBadge';
import { RowContent } from '../../../shared/components/Row';
import { formatDate, getSiteDate } from '../../../shared/utils/siteTime';
import { useHealthConsentTime, useSaveHealthConsent } from '../viewmodels/useHealthConsent';
import { HealthConsentCard } from './HealthConsentCard';
import { HealthConsentTerms } from './HealthConsentTerms';

/** Asks for the consent, or shows the decision and offers to change it. */
export function HealthConsentSection(): ReactNode {
  const { t } = useTranslation('profile');
  const consentTime = useHealthConsentTime();
  const saveHealthConsent = useSaveHealthConsent();
  const [isDeclined, setIsDeclined] = useState(false);
  const [isWithdrawalOpen, setIsWithdrawalOpen] = useState(false);
  const [areTermsShown, setAreTermsShown] = useState(false);

  if (!consentTime && !isDeclined) {
    return <HealthConsentCard onDeclined={() => setIsDeclined(true)} />;
  }
  if (!consentTime) {
    return (
      <Card>
        <RowContent
          leading={<IconBadge icon="shield-off" tone="neutral" />}
          title={t('consent.title')}
          subtitle={t('consent.notGiven')}
        />
        <Button
          label={t('consent.review')}
          variant="secondary"
          size="compact"
          onPress={() => setIsDeclined(false)}
        />
      </Card>
    );
  }
  return (
    <Card>
      <RowContent
        leading={<IconBadge icon="shield" tone="success" />}
        title={t('consent.title')}
        subtitle={t('consent.givenOn', { date: formatDate(getSiteDate(consentTime), 'withYear') })}
      />
      {areTermsShown ? (
        <HealthConsentTerms />
      ) : (
        <Button
          label={t('consent.review')}
          variant="secondary"
          size="compact"
          onPress={() => setAreTermsShown(true)}
        />
      )}
      <Button
        label={t('consent.withdraw')}
        variant="dangerLink"
        size="compact"
        onPress={() => setIsWithdrawalOpen(true)}
      />
      {isWithdrawalOpen && (
        <ConfirmDialog
          icon="shield-off"
          tone="danger"
          title={t('consent.withdrawTitle')}
          message={t('consent.withdrawMessage')}
          confirmLabel={t('consent.withdraw')}
          onConfirm={() => saveHealthConsent(false).then(() => setIsDeclined(true))}
          onClose={() => setIsWithdrawalOpen(false)}
        />
      )}
    </Card>
  );
}
