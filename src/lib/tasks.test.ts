import { createQueue, mapInBatches, withDeadline } from './tasks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a queue runs its tasks in turn, past one that fails', async () => {
  const queue = createQueue();
  const second = jest.fn(async () => 'second');
  const results = Promise.allSettled([
    queue(() => new Promise((_, reject) => setTimeout(reject, 100))),
    queue(second),
  ]);
  await jest.advanceTimersByTimeAsync(99);
  expect(second).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
});

test('a slow mapping pauses, reports its progress and keeps the order', async () => {
  const items = Array.from({ length: 250 }, (_, i) => i);
  const onProgress = jest.fn();
  const slowly = (item) => {
    jest.advanceTimersByTime(1);
    return item;
  };
  const mapped = mapInBatches(items, slowly, onProgress);
  await jest.runAllTimersAsync();
  expect(await mapped).toEqual(items);
  expect(onProgress.mock.calls).toEqual([
    [100, 250],
    [200, 250],
  ]);
});

test('a deadline rejects late work and leaves no timer behind quick work', async () => {
  const late = () => new Error('late');
  const results = Promise.allSettled([
    withDeadline(Promise.resolve(1), 500, late),
    withDeadline(new Promise(() => {}), 100, late),
  ]);
  await jest.advanceTimersByTimeAsync(100);
  expect(await results).toMatchObject([{ value: 1 }, { reason: { message: 'late' } }]);
  expect(jest.getTimerCount()).toBe(0);
});
