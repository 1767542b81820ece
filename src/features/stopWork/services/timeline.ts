import i18next from 'i18next';
import { formatDateTime, formatTime, getSiteDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import type { StopWorkRequest } from './requests';

export interface TimelineStep {
  title: string;
  detail: string;
  state: 'complete' | 'current' | 'future';
}

export function buildTimeline({ record, createdAt, isRefused }: StopWorkRequest): TimelineStep[] {
  const { t } = i18next;
  const events = [
    {
      title: t(record ? 'stopWork:timeline.reported' : 'stopWork:timeline.saved'),
      instant: createdAt,
      actorName: record?.requesterName,
    },
    {
      title: t('stopWork:timeline.delivery'),
      instant: record?.receivedAt,
      pendingDetail: t(isRefused ? 'notAccepted' : 'stopWork:timeline.awaitingSignal'),
    },
    {
      title: t('stopWork:timeline.acknowledgement'),
      instant: record?.acknowledgedAt,
      actorName: record?.acknowledgedByName,
    },
    {
      title: t('stopWork:timeline.resolution'),
      instant: record?.resolvedAt,
      actorName: record?.resolvedByName,
    },
  ];
  const currentIndex = events.findIndex(({ instant }) => !instant);
  return events.map(
    ({ title, instant, actorName, pendingDetail = t('stopWork:timeline.notYet') }, index) => {
      if (!instant) {
        return {
          title,
          detail: pendingDetail,
          state: index === currentIndex ? 'current' : 'future',
        };
      }
      const isSameDate = getSiteDate(instant) === getSiteDate(createdAt);
      const time = isSameDate ? formatTime(instant) : formatDateTime(instant);
      return { title, detail: joinDetails(time, actorName), state: 'complete' };
    },
  );
}
