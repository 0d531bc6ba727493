import { createTaskQueue } from '../../src/utils/createTaskQueue';

test('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];

  enqueueTask(async () => {
    await new Promise(resolve => setTimeout(resolve, 100));
    events.push('first finished');
  });
  enqueueTask(() => events.push('second started'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['first finished', 'second started']);
});

test('reports a rejection only to the caller of the failed task', async () => {
  const enqueueTask = createTaskQueue();

  const failedTask = enqueueTask(() => Promise.reject(new Error('failed')));
  const nextTask = enqueueTask(() => 'result');

  await expect(failedTask).rejects.toThrow('failed');
  await expect(nextTask).resolves.toBe('result');
});
