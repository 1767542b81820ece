/** Most urgent first. */
export const ESCALATION_KINDS = [
  'stopWork',
  'unacknowledgedStopWork',
  'injury',
  'abnormalHealth',
] as const;
export type EscalationKind = (typeof ESCALATION_KINDS)[number];

/** Each topic is throttled separately, so that neither delays nor replaces the other's SMS. */
export const ESCALATION_TOPICS = ['stopWork', 'health'] as const;
export type EscalationTopic = (typeof ESCALATION_TOPICS)[number];

/** The topic of a throttle row or a job payload that was stored without one. */
export const DEFAULT_TOPIC: EscalationTopic = 'health';

export const TOPICS_BY_KIND: Record<EscalationKind, EscalationTopic> = {
  stopWork: 'stopWork',
  unacknowledgedStopWork: 'stopWork',
  injury: 'health',
  abnormalHealth: 'health',
};

export function selectMoreUrgentKind(
  kind: EscalationKind,
  other?: EscalationKind | null,
): EscalationKind {
  return other && ESCALATION_KINDS.indexOf(other) < ESCALATION_KINDS.indexOf(kind) ? other : kind;
}
