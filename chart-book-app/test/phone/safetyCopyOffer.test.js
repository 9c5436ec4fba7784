import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { resetDisk } from '../fakes/expoFileSystem.js';
import { advanceTime, pressControls, renderApp } from './support/renderApp.js';

test('the Library offers the automatic copy after the database is erased', async () => {
  jest.useFakeTimers();
  resetDisk();
  await renderApp();
  await advanceTime(11000);
  screen.unmount();
  await AsyncStorage.clear();

  await renderApp({ hasSong: false });
  expect(screen.getByText(/An automatic copy from .*\d:\d\d.* has 1 song\./)).toBeOnTheScreen();
  await pressControls('Restore the copy');
  expect(screen.getByLabelText('Test Tune')).toBeOnTheScreen();
});
