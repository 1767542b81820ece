import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Board } from '../components/Board';
import { MissingRollCall } from '../components/MissingRollCall';
import { findRollCall } from '../services/rollCalls';
import { useRollCalls } from '../viewmodels/useRollCalls';

export function RollCallBoardScreen({ route }: ScreenProps<'RollCallBoard'>): ReactNode {
  const rollCall = findRollCall(useRollCalls(), route.params.rollCallId);
  return rollCall ? <Board rollCall={rollCall} /> : <MissingRollCall />;
}
