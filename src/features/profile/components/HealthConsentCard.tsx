import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { IconBadge } from '../../../shared/components/IconBadge';
import { RowContent } from '../../../shared/components/Row';
import { useAction } from '../../../shared/utils/useAction';
import { useSaveHealthConsent } from '../viewmodels/useHealthConsent';
import { HealthConsentTerms } from './HealthConsentTerms';

interface Props {
  /** Called once the consent is stored on the phone. */
  onAccepted?(): void;
  /** Declining stores nothing. */
  onDeclined(): void;
}

export function HealthConsentCard({ onAccepted, onDeclined }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const saveHealthConsent = useSaveHealthConsent();
  const acceptance = useAction(async () => {
    await saveHealthConsent(true);
    onAccepted?.();
  });
  return (
    <Card>
      <RowContent
        leading={<IconBadge icon="shield" />}
        title={t('consent.title')}
        subtitle={t('consent.audience')}
      />
      <HealthConsentTerms />
      <ErrorNotice message={acceptance.errorMessage} />
      <Button
        label={t('consent.accept')}
        icon="check"
        onPress={acceptance.run}
        isBusy={acceptance.isRunning}
      />
      <Button
        label={t('consent.decline')}
        variant="secondary"
        size="compact"
        onPress={onDeclined}
      />
    </Card>
  );
}
