import type { AnswerInput } from './schemas.js';
import type { HealthAnswer, InjuryAnswer } from './values.js';

/** Keeps the note and phrase only for an abnormal answer. */
export function getHealthAnswer(input: AnswerInput): HealthAnswer {
  const details = input.healthStatus === 'abnormal' ? input : {};
  return {
    healthStatus: input.healthStatus ?? null,
    healthNote: details.healthNote ?? null,
    healthPhraseKey: details.healthPhraseKey || null,
  };
}

/** Keeps the body part, note and phrase only for an injury. */
export function getInjuryAnswer(input: AnswerInput): InjuryAnswer {
  const details = input.injured ? input : {};
  return {
    injured: input.injured ?? null,
    injuryPart: details.injuryPart ?? null,
    injuryNote: details.injuryNote ?? null,
    injuryPhraseKey: details.injuryPhraseKey || null,
  };
}

/** After a re-entry, a second check-out with no injury does not erase the first one's injury. */
export function mergeInjuryAnswers(stored: AnswerInput, input: AnswerInput): InjuryAnswer {
  return getInjuryAnswer(stored.injured && !input.injured ? stored : input);
}
