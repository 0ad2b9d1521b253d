import { expect, test, vi } from 'vitest';
import { createPausableStore } from './pausableStore';

function createObservedStore() {
  const store = createPausableStore({ count: 0 });
  const listener = vi.fn();
  store.subscribe(listener);
  return { store, listener };
}

test('listeners are called once for all the changes of a task', async () => {
  const { store, listener } = createObservedStore();

  await store.runWithListenersPaused(async () => {
    store.setState({ count: 1 });
    store.setState({ count: store.getState().count + 1 });
  });

  expect(listener.mock.calls).toEqual([[{ count: 2 }, { count: 0 }]]);
});

test('listeners resume after a task rejects', async () => {
  const { store, listener } = createObservedStore();
  const failingTask = () => Promise.reject(new Error('The storage is full'));
  await expect(store.runWithListenersPaused(failingTask)).rejects.toThrow('The storage is full');

  store.setState({ count: 1 });

  expect(listener).toHaveBeenCalledOnce();
});

test('listeners stay paused until the last of two tasks has settled', async () => {
  const { store, listener } = createObservedStore();
  void store.runWithListenersPaused(() => new Promise(() => undefined));

  await store.runWithListenersPaused(async () => store.setState({ count: 1 }));

  expect(listener).not.toHaveBeenCalled();
});

test('waitUntilResumed resolves only after the running task has settled', async () => {
  const { store } = createObservedStore();
  const events: string[] = [];
  void store.runWithListenersPaused(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('task settled');
  });

  await store.waitUntilResumed();

  expect(events).toEqual(['task settled']);
});
