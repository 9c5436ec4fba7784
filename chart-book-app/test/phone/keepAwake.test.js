import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { createKeepAwakeService } from '../../src/services/KeepAwakeService.js';

jest.mock('expo-keep-awake');

// As in the native modules, the screen stays on while any tag is active.
const activeTags = new Set();
const appStateListeners = new Set();

const flushCalls = () => jest.runAllTimersAsync();
const enterForeground = () => appStateListeners.forEach((listener) => listener('active'));

beforeEach(() => {
  jest.useFakeTimers();
  activeTags.clear();
  appStateListeners.clear();
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    await new Promise((resolve) => setTimeout(resolve, 10));
    activeTags.add(tag);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

test('releasing one tag leaves another active', async () => {
  const keepAwake = createKeepAwakeService();
  keepAwake.hold('stage');
  const releasePlayerTag = keepAwake.hold('player');
  await flushCalls();
  releasePlayerTag();
  await flushCalls();
  expect([...activeTags]).toEqual(['stage']);
});

test('a release before activation completes still deactivates the tag', async () => {
  const releaseTag = createKeepAwakeService().hold('player');
  releaseTag();
  await flushCalls();
  expect([...activeTags]).toEqual([]);
});

test('a rejected activation is retried when the app enters the foreground', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No current activity'));
  createKeepAwakeService().hold('player');
  await flushCalls();
  enterForeground();
  await flushCalls();
  expect([...activeTags]).toEqual(['player']);
});

test('a released tag stays inactive when the app enters the foreground', async () => {
  const releaseTag = createKeepAwakeService().hold('player');
  releaseTag();
  enterForeground();
  await flushCalls();
  expect([...activeTags]).toEqual([]);
});
