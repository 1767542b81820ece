import { cardScenes } from './cards.js';
import { machineScenes } from './machines.js';
import { structureScenes } from './structures.js';

/** SVG content for a 400 × 300 view box. */
export const scenes = { ...machineScenes, ...structureScenes, ...cardScenes };
export type Scene = keyof typeof scenes;
