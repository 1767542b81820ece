import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { getDisplayName } from '../../../shared/i18n/displayName';
import type { Tone } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { useMemberLabels } from '../../lists';
import { STATUS_STYLES } from '../services/descriptions';
import type { WorkerDay } from '../services/workerDay';

interface Props {
  day: WorkerDay;
  /** Shown in place of the crew. */
  time?: string;
  avatarTone?: Tone;
}

export function WorkerRowContent({ day, time, avatarTone }: Props): ReactNode {
  const { t } = useTranslation('attendance');
  const { job, crew } = useMemberLabels()(day.member);
  return (
    <RowContent
      title={getDisplayName(day.name)}
      subtitle={joinDetails(job, time ?? crew)}
      leading={<Avatar name={day.name} tone={avatarTone} />}
      trailing={<Pill {...STATUS_STYLES[day.status]} label={t(`status.${day.status}`)} />}
    />
  );
}
