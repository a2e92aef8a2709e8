import {startCancellableTask} from '../../src/utils/cancellable_task';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startPendingTask() {
  const task = {};
  const handle = startCancellableTask(
    controls =>
      new Promise(resolve => Object.assign(task, controls, {resolve})),
    'expired',
  );
  return {
    ...task,
    ...handle,
    outcome: handle.result.catch(error => error.code),
  };
}

test('an expired timeout rejects the result and aborts the signal', async () => {
  const task = startPendingTask();
  task.restartTimeout(100);

  jest.advanceTimersByTime(100);

  expect([await task.outcome, task.signal.aborted]).toEqual(['expired', true]);
});

test('restarting the timeout extends it', async () => {
  const task = startPendingTask();
  task.restartTimeout(100);
  jest.advanceTimersByTime(99);
  task.restartTimeout(100);
  jest.advanceTimersByTime(99);

  task.resolve('done');

  expect(await task.outcome).toBe('done');
});

test('a value that arrives after cancellation is ignored', async () => {
  const task = startPendingTask();

  task.cancelTask();
  task.resolve('late');

  expect(await task.outcome).toBe('cancelled');
});
