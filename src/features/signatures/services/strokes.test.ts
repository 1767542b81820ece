import { isSignature } from './strokes';

function createLine(length) {
  return [
    { x: 10, y: 10 },
    { x: 10 + length, y: 10 },
  ];
}

it('refuses an empty pad', () => {
  expect(isSignature([])).toBe(false);
});

it('refuses a dot that smeared by a few pixels', () => {
  expect(isSignature([createLine(8)])).toBe(false);
});

it('refuses dots that are far apart', () => {
  expect(isSignature([[{ x: 10, y: 10 }], [{ x: 200, y: 100 }]])).toBe(false);
});

it('refuses a long scribble on one spot', () => {
  expect(isSignature(Array(20).fill(createLine(10)))).toBe(false);
});

it('accepts several short strokes', () => {
  expect(isSignature([createLine(40), createLine(25)])).toBe(true);
});
