import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Slot } from '../../../shared/feature/Slot';
import { useAccount, useSite } from '../../../shared/session/SessionContext';
import { useOwnMember } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { HomeFrame } from './HomeFrame';

export function WorkerHome(): ReactNode {
  const { t } = useTranslation('home');
  const { siteName } = useSite();
  const { user } = useAccount();
  const name = useOwnMember()?.name ?? user.name;
  const today = useToday();
  return (
    <HomeFrame
      overline={joinDetails(formatDate(today, 'long'), siteName)}
      title={name ? t('greeting', { name }) : t('anonymousGreeting')}
      settingsIcon="user"
      summary={<Slot name="workerSummary" />}
      footer={<Slot name="workerFooter" />}
    >
      <Slot name="workerBanners" />
      <Slot name="workerSections" />
      <Slot name="workerLinks" />
    </HomeFrame>
  );
}
