import { persistently } from './persistently';

jest.useFakeTimers();

test('failed work is retried after growing pauses, until it succeeds', async () => {
  const work = jest
    .fn()
    .mockRejectedValueOnce(new Error())
    .mockRejectedValueOnce(new Error())
    .mockResolvedValue();
  persistently(work).run();
  const callsAfter = (ms) => jest.advanceTimersByTimeAsync(ms).then(() => work.mock.calls.length);
  expect([
    await callsAfter(2_000),
    await callsAfter(3_999),
    await callsAfter(1),
    await callsAfter(1e6),
  ]).toEqual([2, 2, 3, 3]);
});

test('requests during a run make one more run, and none follows a stop', async () => {
  const work = jest.fn().mockRejectedValue(new Error());
  const { run, stop } = persistently(work);
  run();
  await Promise.resolve();
  expect(work).toHaveBeenCalledTimes(1);
  run();
  run();
  await jest.advanceTimersByTimeAsync(0);
  stop();
  run();
  await jest.advanceTimersByTimeAsync(1e6);
  expect(work).toHaveBeenCalledTimes(2);
});
