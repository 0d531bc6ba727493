import {
  TimeoutError,
  rejectAfterTimeout,
} from '../../src/utils/rejectAfterTimeout';

function resolveAfter(delayMs) {
  return new Promise(resolve => setTimeout(() => resolve('result'), delayMs));
}

test('resolves to a result that arrives before the timeout', async () => {
  const promise = rejectAfterTimeout(resolveAfter(999), 1000);

  await jest.advanceTimersByTimeAsync(1000);

  await expect(promise).resolves.toBe('result');
});

test('rejects with a TimeoutError at the timeout', async () => {
  const promise = rejectAfterTimeout(resolveAfter(1001), 1000);

  jest.advanceTimersByTime(1000);

  await expect(promise).rejects.toThrow(TimeoutError);
});

test('passes on a rejection that arrives before the timeout', async () => {
  const promise = rejectAfterTimeout(Promise.reject(new Error('failed')), 1000);

  await expect(promise).rejects.toThrow('failed');
});

test('clears its timer once the promise settles', async () => {
  jest.clearAllTimers();

  await rejectAfterTimeout(Promise.resolve(), 1000);
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
