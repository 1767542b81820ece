import {
  DARK,
  drawBackground,
  drawCone,
  drawLine,
  drawRect,
  drawShape,
  drawWorker,
  ORANGE,
  repeatShape,
  STEEL,
  YELLOW,
} from './shapes.js';

const RUST = '#7a4630';
const slabBackground =
  drawBackground('#b9b9b4', 110) +
  drawLine('M120 110 10 300M280 110l110 190M0 160h400', '#00000018', 1);
const opening =
  drawShape('M135 170h130l35 75H100z', '#15181c') + drawShape('M135 170h130l6 14H129z', '#77787a');

export const structureScenes = {
  scaffold: [
    drawBackground('#b39670', 262),
    drawRect(60, 0, 280, 272, '#b5b6b2'),
    repeatShape(16, index =>
      drawRect(80 + (index % 4) * 66, 10 + Math.floor(index / 4) * 66, 42, 36, '#4b535c'),
    ),
    drawWorker(165, 126, 0.85),
    repeatShape(
      4,
      index =>
        drawRect(44, 62 + index * 66, index === 1 ? 190 : 312, 6, '#5d6771') +
        drawLine(`M44 ${36 + index * 66}h312`, '#e3e7ea', 2),
    ),
    repeatShape(6, index => drawLine(`M${46 + index * 62} 0v280`, '#e3e7ea', 3.5)),
    drawLine('M46 260l62-66-62-66 62-66M356 260l-62-66 62-66-62-66', STEEL, 2),
  ].join(''),
  floorOpening:
    slabBackground +
    opening +
    drawShape('M285 175l70-8 38 55-82 12z', '#c99b58') +
    drawCone(70, 235),
  coveredOpening: [
    slabBackground,
    drawShape('M128 166h144l38 84H90z', '#c99b58'),
    drawShape('M172 192h56l7 30h-70z', '#c8312b'),
    drawLine(
      'M120 165v-52h160v52M120 139h160M78 258v-72h244v72M78 222h244M78 186l42-73M322 186l-42-73',
      YELLOW,
      5,
    ),
  ].join(''),
  slabEdge: [
    slabBackground,
    drawShape('M250 110h150v190h-60z', '#4b535c'),
    drawShape('M250 110h5l103 190h-18z', '#85868a'),
    drawLine('M246 116V84l20 24v52M246 100l20 34M326 290V195l20 30M326 243l20 40', ORANGE, 5),
    drawLine('M268 190l-70 44', ORANGE, 5),
    drawWorker(120, 215, 1.3),
  ].join(''),
  rebar: [
    drawBackground('#c9a36a', 110),
    repeatShape(21, index => drawLine(`M${index * 20} 112 ${index * 44 - 240} 300`, RUST, 2.4)),
    repeatShape(11, index =>
      drawLine(`M0 ${116 + index * 7 + index * index}h400`, '#5f3524', 1.5 + index / 5),
    ),
    repeatShape(8, index =>
      drawLine(`M${135 + index * 18} ${235 + (index % 2) * 14}v-120`, '#4a2a1d', 4),
    ),
  ].join(''),
  cable: [
    slabBackground,
    drawShape('M90 230q20-40 130-32t90 40-120 28-100-36', '#8299a8'),
    drawLine('M300 130v60M340 130v60', DARK, 4),
    drawRect(288, 75, 64, 80, '#dfe3e6', 3),
    drawShape('M320 96l16 28h-32z', YELLOW),
    drawLine('M320 155c0 90-140 30-120 75s80-20-20-10S60 280 0 250', DARK, 4),
  ].join(''),
  meeting:
    drawBackground('#b9b9b4', 170) +
    repeatShape(6, index => drawWorker(75 + index * 50, 222 + Math.abs(index - 2.5) * 9, 1.35)) +
    drawWorker(200, 292, 1.7),
};
