import { useCallback } from 'react';
import type { RecordOf } from '../../../shared/api/types';
import { useListLabel } from './useSiteList';

type Profile = Pick<RecordOf<'member'>, 'upperJob' | 'lowerJob' | 'crew'>;

interface MemberLabels {
  job: string | null;
  crew: string | null;
}

/** Returns a function that gives a member's most specific job and crew in the reader's language. */
export function useMemberLabels(): (member: Profile) => MemberLabels {
  const getJobLabel = useListLabel('jobs');
  const getCrewLabel = useListLabel('crews');
  return useCallback(
    ({ upperJob, lowerJob, crew }) => {
      const job = lowerJob ?? upperJob;
      return { job: job && getJobLabel(job), crew: crew && getCrewLabel(crew) };
    },
    [getJobLabel, getCrewLabel],
  );
}
