import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Notice';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useServerClock } from '../../../shared/sync/useServerTime';
import { HOUR_MS } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { findOpenRollCall, KIND_TONES, type RollCall } from '../services/rollCalls';
import type { Person } from '../services/roster';
import { useOwnAnswer, useRollCalls } from '../viewmodels/useRollCalls';

/** An older roll call in the cache has probably ended while the phone was offline. */
const MAX_PROMPT_AGE_MS = 2 * HOUR_MS;

const DELIVERED_ANSWER_KEYS = { safe: 'safeTitle', needsHelp: 'helpTitle' } as const;

function getAnswer(person: Person | undefined): 'safe' | 'needsHelp' | undefined {
  return person?.group === 'safe' || person?.group === 'needsHelp' ? person.group : undefined;
}

function OpenRollCallBanner({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { t } = useTranslation('rollCall');
  const navigation = useStackNavigation();
  const person = useOwnAnswer(rollCall);
  const answer = getAnswer(person);
  return (
    <Banner
      tone={KIND_TONES[rollCall.kind]}
      icon="log-out"
      title={t(`kind.${rollCall.kind}`)}
      message={
        answer && person?.isMarkQueued
          ? joinDetails(t(`answer.${answer}`), t('answer.undeliveredTitle'))
          : t(`answer.${answer ? DELIVERED_ANSWER_KEYS[answer] : 'instruction'}`)
      }
      onPress={() => navigation.navigate('RollCallAnswer', { rollCallId: rollCall.id })}
    />
  );
}

export function WorkerBanner(): ReactNode {
  const rollCall = findOpenRollCall(useRollCalls());
  return rollCall && <OpenRollCallBanner rollCall={rollCall} />;
}

function OpenRollCallPrompt({ rollCall }: { rollCall: RollCall }): null {
  const navigation = useContext(NavigationContainerRefContext);
  const isUnanswered = !getAnswer(useOwnAnswer(rollCall));
  const getNow = useServerClock();
  const { id, kind } = rollCall;
  const alertedAt = rollCall.record?.workersAlertedAt ?? rollCall.startedAt;
  useEffect(() => {
    if (isUnanswered && getNow().getTime() - Date.parse(alertedAt) < MAX_PROMPT_AGE_MS) {
      navigation?.navigate('RollCallAnswer', { rollCallId: id });
    }
  }, [id, kind, alertedAt, isUnanswered, getNow, navigation]);
  return null;
}

/** Opens the answer screen over any other, so that a denied notification hides no evacuation. */
export function AnswerPrompt(): ReactNode {
  const isWorker = useSite().role === 'worker';
  const rollCall = findOpenRollCall(useRollCalls());
  return isWorker && rollCall && <OpenRollCallPrompt rollCall={rollCall} />;
}
