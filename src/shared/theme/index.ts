export { colors, gradients, tones, type Tone } from './colors';
export { radius, spacing, targetSize } from './metrics';
export { estimateLongestWordWidth, typography, type TextVariant } from './typography';
export { useTextColumnStyle } from './useTextColumnStyle';
