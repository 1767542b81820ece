export const YELLOW = '#f2b01e';
export const ORANGE = '#e8641b';
export const STEEL = '#8d98a3';
export const DARK = '#272c33';

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function repeatShape(count: number, drawOne: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawOne(index)).join('');
}

export function drawWheel(x: number, y: number, radius: number): string {
  return (
    drawCircle(x, y, radius, DARK) +
    drawCircle(x, y, radius / 2, STEEL) +
    drawCircle(x, y, radius / 5, DARK)
  );
}

export function drawCone(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})">${drawShape('M-9 0-2-30h4L9 0z', ORANGE)}${drawShape('M-6.5-11-4.8-18h9.6l1.7 7z', '#fff')}${drawRect(-13, -1, 26, 4, DARK, 1)}</g>`;
}

export function drawWorker(x: number, y: number, scale = 1): string {
  const parts = [
    drawLine('M-4 0v-24M4 0v-24M-10-42l-2 17M10-42l2 17', '#2d3e57', 6),
    drawRect(-9, -46, 18, 25, '#c6e02b', 4),
    drawRect(-9, -32, 18, 3, '#eef1f4'),
    drawCircle(0, -52, 6, '#dcae86'),
    drawShape('M-9-53h2a7 8 0 0 1 14 0h2v2H-9z', '#fff'),
  ];
  return `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;
}

function drawTower(x: number, y: number, fill: string): string {
  return (
    drawRect(x, y, 58, 300, fill) +
    repeatShape(40, index =>
      drawRect(x + 5 + (index % 4) * 13, y + 8 + Math.floor(index / 4) * 14, 9, 7, '#ffffff55'),
    )
  );
}

/** Sky, distant towers, a site fence and textured ground from `horizon` down. */
export function drawBackground(groundColor: string, horizon = 205): string {
  return [
    '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#79aedb"/><stop offset=".7" stop-color="#e6eef3"/></linearGradient>',
    '<filter id="grain"><feTurbulence type="fractalNoise" baseFrequency=".25 .6"/><feColorMatrix values="0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 .5 0 0 0 -.15"/><feComposite in2="SourceGraphic" operator="in"/></filter>',
    drawRect(0, 0, 400, 300, 'url(#sky)'),
    drawTower(8, horizon - 140, '#b4c3d1'),
    drawTower(78, horizon - 105, '#c3cfda'),
    drawTower(268, horizon - 120, '#c3cfda'),
    drawTower(336, horizon - 155, '#b4c3d1'),
    drawRect(0, horizon - 26, 400, 26, '#eef0ee'),
    drawRect(0, horizon - 21, 400, 3, '#3f7fb5'),
    repeatShape(25, index => drawRect(index * 16, horizon - 26, 0.7, 26, '#c4c9c9')),
    drawRect(0, horizon, 400, 300, groundColor),
    `<rect y="${horizon}" width="400" height="300" filter="url(#grain)"/>`,
  ].join('');
}
