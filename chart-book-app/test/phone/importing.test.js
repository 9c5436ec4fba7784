import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { resetDisk } from '../fakes/expoFileSystem.js';
import { createPlainLink } from '../fakes/forumLinks.js';
import { installLinkingFake } from '../fakes/linking.js';
import { pressControls, renderApp } from './support/renderApp.js';

// As in the native modules, a write resolves to true, and an empty or denied read to ''.
jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: async () => clipboardText,
    async setStringAsync(text) {
      clipboardText = text;
      return true;
    },
  };
});

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await setStringAsync('');
  resetDisk();
  installLinkingFake(null);
});

test('a link that launches the app is previewed and imported', async () => {
  installLinkingFake(createPlainLink('[Bb^7   |F7   Z'));
  await renderApp({ hasSong: false });
  await pressControls('Import all', 'Open song');
  expect(screen.getByLabelText('Bar 1: B flat major seven')).toBeOnTheScreen();
});

test('a copied link is recognised as the same chart when it is pasted', async () => {
  await renderApp();
  await pressControls('Test Tune', 'Share', 'Copy forum link', 'Close', 'Back');
  await pressControls('Import', 'Paste from clipboard', 'Import all');
  expect(screen.getByText('The two charts are the same.')).toBeOnTheScreen();
});

test('an empty or denied paste is explained', async () => {
  await renderApp({ hasSong: false });
  await pressControls('Import', 'Paste from clipboard');
  expect(screen.getByText(/no text on the clipboard/)).toBeOnTheScreen();
});
