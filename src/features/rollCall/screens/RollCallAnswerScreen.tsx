import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { AnswerView } from '../components/AnswerView';
import { MissingRollCall } from '../components/MissingRollCall';
import { findOpenRollCall, findRollCall } from '../services/rollCalls';
import { useRollCalls } from '../viewmodels/useRollCalls';

/** An open roll call takes precedence, so that an old alert never says "ended" during a new one. */
export function RollCallAnswerScreen({ route }: ScreenProps<'RollCallAnswer'>): ReactNode {
  const rollCalls = useRollCalls();
  const rollCall = findOpenRollCall(rollCalls) ?? findRollCall(rollCalls, route.params.rollCallId);
  return rollCall ? <AnswerView rollCall={rollCall} /> : <MissingRollCall />;
}
