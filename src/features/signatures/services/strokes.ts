export interface Point {
  x: number;
  y: number;
}
export type Stroke = Point[];

/** In density-independent pixels. A gloved tap smears by less than these. */
const MIN_INK_LENGTH = 60;
const MIN_EXTENT = 30;

function measureLength(stroke: Stroke): number {
  return stroke.reduce((length, { x, y }, index) => {
    const previous = stroke[index - 1] ?? { x, y };
    return length + Math.hypot(x - previous.x, y - previous.y);
  }, 0);
}

function measureExtent(coordinates: number[]): number {
  return (
    coordinates.reduce((a, b) => Math.max(a, b), -Infinity) -
    coordinates.reduce((a, b) => Math.min(a, b), Infinity)
  );
}

/** False for an empty pad, for dots, and for a scribble on one spot. */
export function isSignature(strokes: Stroke[]): boolean {
  const points = strokes.flat();
  const inkLength = strokes.reduce((length, stroke) => length + measureLength(stroke), 0);
  const extent = Math.max(
    measureExtent(points.map(point => point.x)),
    measureExtent(points.map(point => point.y)),
  );
  return inkLength >= MIN_INK_LENGTH && extent >= MIN_EXTENT;
}

/** Returns SVG path data that curves through the midpoints, so that sparse samples stay smooth. */
export function toPathData(stroke: Stroke): string {
  return stroke
    .map(({ x, y }, index) => {
      const next = stroke[index + 1] ?? { x, y };
      const curve = `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
      return index === 0 ? `M${x} ${y}${curve}` : curve;
    })
    .join('');
}
