import { estimateLongestWordWidth } from './typography';

it('measures the longest word of a text', () => {
  expect(estimateLongestWordWidth('Ugli Abdurakhmonov Li', 'rowTitle')).toBe(
    estimateLongestWordWidth('Abdurakhmonov', 'rowTitle'),
  );
});

it('gives a Hangul syllable the full font size', () => {
  expect(estimateLongestWordWidth('대한종합건설', 'rowTitle')).toBe(6 * 16);
});

it('lets Chinese text break between any two characters', () => {
  expect(estimateLongestWordWidth('安全保健教育记录', 'rowTitle')).toBe(0);
});
