import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { Slot } from '../../../shared/feature/Slot';
import { useSite } from '../../../shared/session/SessionContext';
import { useFeedState } from '../../../shared/sync/useRecords';
import { HealthConsentSection } from '../components/HealthConsentSection';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../viewmodels/useProfileForm';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { siteName, role } = useSite();
  const feedState = useFeedState();
  const form = useProfileForm();
  const header = { title: t('title'), subtitle: siteName };
  if (!feedState.isLoaded) {
    return <DetailContainer {...header} loadState={feedState} />;
  }
  return (
    <FormContainer
      {...header}
      form={form}
      hasSyncBanner
      footer={
        <Button label={t('common:save')} onPress={form.submitForm} isBusy={form.isSubmitting} />
      }
    >
      <ProfileFields
        values={form.values}
        errors={form.errors}
        nameHint={t('nameHint')}
        isJobRequired={role === 'worker'}
        onChange={form.updateValues}
      />
      {role === 'worker' && <HealthConsentSection />}
      <Slot name="profileSections" />
    </FormContainer>
  );
}
