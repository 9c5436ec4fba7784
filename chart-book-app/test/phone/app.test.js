import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { audioDevice } from '../fakes/expoAudioPlayback.js';
import { resetDisk } from '../fakes/expoFileSystem.js';
import { SCREEN_PATHS } from '../fakes/screenPaths.js';
import { advanceTime, pressControls, renderApp } from './support/renderApp.js';

let consoleSpies;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  resetDisk();
  audioDevice.reset();
  consoleSpies = ['error', 'warn'].map((method) => jest.spyOn(console, method));
});

afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(messages).toEqual([]);
});

test.each(SCREEN_PATHS)('the %s screen renders', async (_name, path, expectedLabel) => {
  await renderApp();
  await pressControls(...path);
  expect(screen.queryAllByLabelText(expectedLabel)).not.toEqual([]);
});

test('a song written in the editor is listed after a restart', async () => {
  await renderApp({ hasSong: false });
  await pressControls('New song', 'B', 'flat', 'major seven');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Sketch');
  await pressControls('Save');
  screen.unmount();

  await renderApp({ hasSong: false });
  await pressControls('Sketch');
  expect(screen.getByLabelText('Bar 1: B flat major seven')).toBeOnTheScreen();
});

test('Play sends the band to the audio output', async () => {
  await renderApp();
  await pressControls('Test Tune', 'Play');
  await advanceTime(4000);
  expect(audioDevice.outputChunks.at(-1).some((sample) => Math.abs(sample) > 1000)).toBe(true);
});

test('Record stores a take that Recordings lists', async () => {
  await renderApp();
  await pressControls('Test Tune', 'Record', 'Start recording');
  await advanceTime(4000);
  await pressControls('Stop recording', 'Listen to Take 1');
  expect(screen.getByLabelText('Position in Take 1')).toBeOnTheScreen();
});
