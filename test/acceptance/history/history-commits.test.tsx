import { countCommitsToOpenHistory } from '../../harness/count-renders';

test('opening History takes as many commits with 5,000 sessions as with 50', async () => {
  const expected = await countCommitsToOpenHistory(50);

  expect(await countCommitsToOpenHistory(5000)).toBe(expected);
});
