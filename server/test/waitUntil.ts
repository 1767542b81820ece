import { vi } from 'vitest';

/** Repeats `assertion` until it does not throw. The timeout allows for a program's start-up. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 25_000 });
}
