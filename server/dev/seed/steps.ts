import type { SeedContext } from './context.js';

/** In dependency order. */
export const seedSteps: ((context: SeedContext) => Promise<void>)[] = [];
