import { memoizeFunction } from './memoize';

test('returns the result of each input', () => {
  const getLength = memoizeFunction((text: string) => text.length);

  expect(['a', 'abc', 'a'].map(getLength)).toEqual([1, 3, 1]);
});

test('computes an undefined result only once', () => {
  const computeResult = jest.fn();
  const getResult = memoizeFunction(computeResult);

  getResult('a');
  getResult('a');

  expect(computeResult).toHaveBeenCalledTimes(1);
});

test('evicts a result after 2,000 other inputs', () => {
  const createObject = memoizeFunction((index: number) => ({ index }));
  const firstObject = createObject(0);

  for (let index = 1; index <= 2000; index++) createObject(index);

  expect(createObject(0)).not.toBe(firstObject);
});
