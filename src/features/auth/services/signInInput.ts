export const CODE_LENGTH = 6;

function getDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Returns E.164 for a Korean mobile number as people type it, and undefined for other text. */
export function parsePhone(text: string): string | undefined {
  const subscriberNumber = /^(?:82)?0?(10\d{8})$/.exec(getDigits(text))?.[1];
  return subscriberNumber && `+82${subscriberNumber}`;
}

/** Also accepts a whole pasted SMS, in which the code is the first number. */
export function normalizeVerificationCode(text: string): string {
  return getDigits(text).slice(0, CODE_LENGTH);
}
