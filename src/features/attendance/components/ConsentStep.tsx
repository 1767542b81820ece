import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useFeedState } from '../../../shared/sync/useRecords';
import { HealthConsentCard } from '../../profile';

interface Props {
  title: string;
  /** What to do after declining. */
  alternative: string;
  footer?: ReactNode;
}

/** Replaces a health question until the worker consents. */
export function ConsentStep({ title, alternative, footer }: Props): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const navigation = useStackNavigation();
  const feedState = useFeedState();
  const [hasDeclined, setHasDeclined] = useState(false);
  const content = hasDeclined ? (
    <StateMessage icon="user-check" title={t('declaration.declinedTitle')} message={alternative}>
      <Button label={t('common:done')} onPress={navigation.goBack} />
    </StateMessage>
  ) : (
    <HealthConsentCard onDeclined={() => setHasDeclined(true)} />
  );
  return (
    <DetailContainer title={title} loadState={feedState} footer={footer}>
      {feedState.isLoaded && content}
    </DetailContainer>
  );
}
