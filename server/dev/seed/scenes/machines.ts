import {
  DARK,
  drawBackground,
  drawCone,
  drawLine,
  drawRect,
  drawShape,
  drawWheel,
  drawWorker,
  ORANGE,
  repeatShape,
  STEEL,
  YELLOW,
} from './shapes.js';

const GLASS = '#a9d0e6';
const dirtBackground =
  drawBackground('#b39670') + '<ellipse cx="205" cy="259" rx="140" ry="10" opacity=".22"/>';

export const machineScenes = {
  excavator: [
    dirtBackground,
    drawShape('M10 268q45-62 120 0z', '#85683f'),
    drawLine('M215 190 165 105 105 98', YELLOW, 18),
    drawLine('M108 88 78 185', '#dd9a10', 12),
    drawLine('M200 196 152 116M158 90 110 82', STEEL, 4),
    drawShape('M66 180h26q22 26 14 44l-16-8q-34 0-24-36', DARK),
    drawRect(185, 180, 140, 42, YELLOW, 8),
    drawShape('M200 215v-50l14-28h44v78z', DARK),
    drawShape('M206 185v-18l12-24h34v42z', GLASS),
    repeatShape(5, index => drawRect(280 + index * 7, 190, 3, 18, '#8a620d')),
    drawRect(172, 224, 156, 34, DARK, 17),
    repeatShape(6, index => drawWheel(190 + index * 24, 241, 13)),
    drawCone(355, 272),
  ].join(''),
  towerCrane: [
    drawBackground('#b39670', 262),
    repeatShape(
      5,
      index =>
        drawRect(190, 165 + index * 22, 170, 5, '#8f9396') +
        repeatShape(5, column => drawRect(194 + column * 39, 170 + index * 22, 6, 17, '#a5a8aa')),
    ),
    drawLine('M120 275V62l8-40 8 40v213M50 62h310l-8-11H136', ORANGE, 3),
    repeatShape(13, index => drawLine(`M120 ${66 + index * 16}l16 8-16 8`, ORANGE, 1.6)),
    repeatShape(16, index => drawLine(`M${136 + index * 14} 62l7-11 7 11`, ORANGE, 1.4)),
    drawLine('M55 60 128 22 280 51M270 64v50l-18 18m18-18 18 18', DARK, 1),
    drawRect(52, 63, 28, 18, STEEL),
    drawRect(137, 65, 17, 16, '#fff', 2),
    drawRect(238, 132, 64, 7, '#7a4630'),
  ].join(''),
  forklift: [
    dirtBackground,
    drawLine('M178 205l12-75h68l6 70M228 196h16l4-26M186 190l16-14', DARK, 6),
    drawShape('M165 240v-42h110q26 0 26 26v16z', ORANGE),
    drawLine('M156 105v138M150 190v42H84', DARK, 7),
    drawRect(84, 219, 62, 8, '#946a38'),
    repeatShape(8, index =>
      drawRect(86 + (index % 2) * 30, 205 - Math.floor(index / 2) * 14, 28, 13, '#e2dccd', 4),
    ),
    drawWheel(188, 238, 22),
    drawWheel(274, 242, 18),
    drawWorker(345, 262, 1.3),
  ].join(''),
  mobileCrane: [
    dirtBackground,
    drawLine('M200 125 90 38', STEEL, 10),
    drawLine('M280 188 160 94', YELLOW, 18),
    drawLine('M90 40v80q-9 10 2 12', DARK, 2),
    drawRect(230, 175, 86, 32, '#dd9a10', 4),
    drawShape('M85 238v-38l14-26h44v32h185v32z', YELLOW),
    drawShape('M93 202l11-21h32v21z', GLASS),
    drawLine('M172 230v28m-9 0h18M322 230v28m-9 0h18', DARK, 5),
    [122, 228, 274].map(x => drawWheel(x, 239, 19)).join(''),
    drawCone(52, 272),
  ].join(''),
  dumpTruck: [
    dirtBackground,
    drawShape('M160 150q85-48 165 0z', '#85683f'),
    drawShape('M120 134h38l8 12h170l-8 66H154v-68h-34z', '#38689b'),
    repeatShape(6, index => drawRect(172 + index * 26, 152, 4, 54, '#294e76')),
    drawRect(80, 214, 245, 16, DARK),
    drawShape('M72 232v-46l12-36h62v82z', '#f4f5f6'),
    drawShape('M82 187l9-28h44v28z', GLASS),
    [112, 244, 292].map(x => drawWheel(x, 237, 22)).join(''),
  ].join(''),
};
