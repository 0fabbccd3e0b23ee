import { paced } from '../../src/utils/paced';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst runs at once, and once more after the gap', async () => {
  const work = jest.fn(async () => {});
  const ask = paced(work, 700);
  for (let asked = 0; asked < 100; asked++) ask();
  expect(work).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(work).toHaveBeenCalledTimes(2);
});

test('slow work is not overlapped, and a failure does not end it', async () => {
  const work = jest.fn(() => new Promise((_, fail) => setTimeout(fail, 5_000)));
  const ask = paced(work, 700);
  ask();
  ask();
  await jest.advanceTimersByTimeAsync(4_999);
  expect(work).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(work).toHaveBeenCalledTimes(2);
});
