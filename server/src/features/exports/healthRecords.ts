import { healthFlags } from '../attendance/tables.js';
import { buildRangeFilter, type ExportContext } from './exportContext.js';

export type HealthFlagRow = typeof healthFlags.$inferSelect;

/** The Korean texts of the app's one-tap phrases and body parts, by the key that the app sends. */
const PHRASES = new Map([
  ['dizzy', '어지러워요'],
  ['fever', '열이 나요'],
  ['poorSleep', '잠을 못 잤어요'],
  ['backPain', '허리가 아파요'],
  ['chestPain', '가슴이 아파요'],
  ['cut', '베이거나 찔렸어요'],
  ['fall', '넘어지거나 떨어졌어요'],
  ['struck', '물체에 맞았어요'],
  ['caught', '끼이거나 눌렸어요'],
  ['sprain', '삐끗했어요'],
]);
const BODY_PARTS = new Map([
  ['head', '머리'],
  ['eye', '눈'],
  ['shoulder', '목·어깨'],
  ['torso', '가슴·배'],
  ['back', '허리·등'],
  ['arm', '팔'],
  ['leftHand', '왼손'],
  ['rightHand', '오른손'],
  ['leg', '다리·무릎'],
  ['foot', '발'],
  ['other', '기타'],
]);

/** Returns no rows unless the request includes health notes. */
export async function loadHealthFlags(context: ExportContext): Promise<HealthFlagRow[]> {
  const { dependencies, request } = context;
  if (!request.includesHealthNotes) {
    return [];
  }
  return dependencies.database
    .select()
    .from(healthFlags)
    .where(buildRangeFilter(healthFlags, request))
    .orderBy(healthFlags.correctedAt);
}

export function formatHealthKind({ kind, injuryPart }: HealthFlagRow): string {
  if (kind === 'abnormalHealth') {
    return '건강 이상';
  }
  return injuryPart ? `부상 (${BODY_PARTS.get(injuryPart) ?? injuryPart})` : '부상';
}

/** Keeps the worker's own words, and adds the Korean text of a phrase in another language. */
export function formatHealthNote({ note, phraseKey }: HealthFlagRow): string {
  const phrase = phraseKey && PHRASES.get(phraseKey);
  return phrase && !note.includes(phrase) ? `${note} (${phrase})` : note;
}
