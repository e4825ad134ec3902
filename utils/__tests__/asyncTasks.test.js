import { createSerialTask } from '../asyncTasks.js';

test('calls during a run share one further run, which starts after it', async () => {
  let finishFirstRun;
  const task = jest.fn().mockResolvedValue('second');
  task.mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)));
  const runTask = createSerialTask(task);
  const firstRun = runTask();
  await Promise.resolve();

  const laterRuns = [runTask(), runTask()];
  await Promise.resolve();
  expect(task).toHaveBeenCalledTimes(1);
  finishFirstRun('first');

  expect(await Promise.all([firstRun, ...laterRuns])).toEqual(['first', 'second', 'second']);
  expect(task).toHaveBeenCalledTimes(2);
});

test('a failed run does not block the next', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('Failure')).mockResolvedValue('result');
  const runTask = createSerialTask(task);
  await expect(runTask()).rejects.toThrow('Failure');

  await expect(runTask()).resolves.toBe('result');
});
