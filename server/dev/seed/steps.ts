import type { SeedContext } from './context.js';
import { seedLists } from './steps/lists.js';

/** In dependency order. */
export const seedSteps: ((context: SeedContext) => Promise<void>)[] = [seedLists];
