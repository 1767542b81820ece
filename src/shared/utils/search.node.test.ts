import { createSearchMatcher } from './search';

it('matches words that occur in different texts', () => {
  expect(createSearchMatcher('철근 김')(['김민수', null, '철근 1팀'])).toBe(true);
});

it('requires every word', () => {
  expect(createSearchMatcher('목공 김')(['김민수', '철근 1팀'])).toBe(false);
});

it('does not match one word across two texts', () => {
  expect(createSearchMatcher('수철')(['김민수', '철근 1팀'])).toBe(false);
});

it('matches a record with no text when the search is blank', () => {
  expect(createSearchMatcher(' ')([null])).toBe(true);
});
