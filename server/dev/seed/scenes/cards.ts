import { drawCircle, drawRect, drawShape, repeatShape } from './shapes.js';

/** A card on a desk. Bars stand for its text, so that no font is needed. */
function drawCard(accentColor: string): string {
  return [
    drawRect(0, 0, 400, 300, '#8c7358'),
    '<g transform="rotate(-2 200 150)">',
    drawRect(43, 55, 320, 200, '#00000040', 12),
    drawRect(40, 50, 320, 200, '#fafaf6', 12),
    drawShape('M40 92V62q0-12 12-12h296q12 0 12 12v30z', accentColor),
    drawRect(110, 65, 180, 12, '#fff', 3),
    drawRect(60, 108, 80, 102, '#cfe0ee'),
    drawCircle(100, 148, 20, '#54657a'),
    drawShape('M66 210q0-38 34-38t34 38z', '#54657a'),
    repeatShape(
      4,
      index =>
        drawRect(158, 114 + index * 24, 36, 8, '#a9afb6', 2) +
        drawRect(204, 114 + index * 24, 120 - ((index * 37) % 60), 8, '#444c56', 2),
    ),
    drawRect(140, 224, 130, 9, '#444c56', 2),
    drawRect(296, 202, 34, 34, '#c8312b99', 4),
    '</g>',
  ].join('');
}

export const cardScenes = { certificate: drawCard('#2c8559'), license: drawCard('#2f5fa8') };
