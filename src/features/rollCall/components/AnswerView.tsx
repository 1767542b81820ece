import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { useSite } from '../../../shared/session/SessionContext';
import { useFeedState } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { useAction } from '../../../shared/utils/useAction';
import { useAnnouncement } from '../../../shared/utils/useAnnouncement';
import { EmergencyCallButtons } from '../../calls';
import { KIND_TONES, type RollCall } from '../services/rollCalls';
import { GROUP_STYLES, type EntryStatus, type Person } from '../services/roster';
import { useRollCallActions } from '../viewmodels/useRollCallActions';
import { useOwnAnswer } from '../viewmodels/useRollCalls';
import { AnswerPanel, type AnswerPanelProps } from './AnswerPanel';

function describeState({ kind, endedAt }: RollCall, person: Person | undefined): AnswerPanelProps {
  const t = i18next.getFixedT(null, 'rollCall');
  const group = person?.group;
  if (person?.isMarkQueued && (group === 'safe' || group === 'needsHelp')) {
    const message = t('answer.undeliveredMessage', { answer: t(`answer.${group}`) });
    return { icon: 'cloud-off', tone: 'warning', title: t('answer.undeliveredTitle'), message };
  }
  if (group === 'needsHelp') {
    return {
      ...GROUP_STYLES[group],
      title: t('answer.helpTitle'),
      message: t('answer.helpMessage'),
    };
  }
  if (endedAt) {
    return {
      icon: 'flag',
      tone: 'info',
      title: t('answer.endedTitle'),
      message: t('answer.endedMessage'),
    };
  }
  if (group === 'safe') {
    return {
      ...GROUP_STYLES[group],
      title: t('answer.safeTitle'),
      message: t('answer.safeMessage'),
    };
  }
  return {
    icon: 'log-out',
    tone: KIND_TONES[kind],
    title: t(`answer.heading.${kind}`),
    message: t('answer.instruction'),
    isSolid: kind === 'real',
  };
}

export function AnswerView({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { t } = useTranslation('rollCall');
  const { userId } = useSite();
  const { markMember } = useRollCallActions();
  const person = useOwnAnswer(rollCall);
  const answer = useAction((status: EntryStatus) => markMember(rollCall, userId, status));
  const needsHelp = person?.group === 'needsHelp';
  const canAnswer = !rollCall.endedAt && !needsHelp;
  const state = describeState(rollCall, person);
  useAnnouncement(state.title);
  const footer = (
    <>
      <ErrorNotice message={answer.errorMessage} />
      {/* First, so that no button moves under the thumb when a tap removes this one. */}
      {canAnswer && person?.group !== 'safe' && (
        <Button label={t('answer.safe')} icon="check" onPress={() => answer.run('safe')} />
      )}
      {canAnswer && (
        <Button
          label={t('answer.needsHelp')}
          icon="alert-octagon"
          variant="danger"
          onPress={() => answer.run('needsHelp')}
        />
      )}
      <EmergencyCallButtons isPrimary={needsHelp} />
    </>
  );
  return (
    <DetailContainer
      title={t(`kind.${rollCall.kind}`)}
      subtitle={formatDateTime(rollCall.startedAt, useToday())}
      loadState={useFeedState()}
      footer={footer}
    >
      <AnswerPanel {...state} />
    </DetailContainer>
  );
}
