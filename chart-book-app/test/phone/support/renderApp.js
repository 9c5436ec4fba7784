import 'react-native-gesture-handler/jestSetup';
import './presetCorrections.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../../App.js';
import { createKeyValueService } from '../../../src/services/phone/KeyValueService.js';
import { createPlatformServices } from '../../../src/services/platformServices.js';
import { bundleBankAssets } from '../../fakes/bankAssets.js';
import { openTestBook } from '../../fakes/book.js';
import { BLUES_IN_F, plainSong } from '../../fakes/songs.js';

jest.mock('expo-audio', () => ({
  ...require('../../fakes/expoAudioPlayback.js'),
  ...require('../../fakes/expoAudioRecording.js'),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-network', () => require('../../fakes/expoNetwork.js'));
jest.mock('expo-secure-store', () => require('../../fakes/expoSecureStore.js'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

const LAYOUT = { x: 0, y: 0, width: 390, height: 600 };
const TRANSITION_MS = 600;

export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

const measuredViews = new WeakSet();

/** The test renderer has no layout engine, so each new view with `onLayout` is given LAYOUT. */
async function settleScreen() {
  await advanceTime(TRANSITION_MS);
  const views = screen.root.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  await act(async () => {
    for (const view of views.filter((node) => !measuredViews.has(node))) {
      measuredViews.add(view);
      view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist() {} });
    }
  });
  await advanceTime(TRANSITION_MS);
}

/** Renders the app with the phone services. `hasSong` first stores one song in a playlist "Set". */
export async function renderApp({ hasSong = true } = {}) {
  if (hasSong) {
    const { stores } = await openTestBook({ keyValue: createKeyValueService() });
    const songId = await stores.songs.getState().saveSong(plainSong(BLUES_IN_F, { key: 'F' }));
    await stores.playlists.getState().create('Set', [songId]);
  }
  bundleBankAssets();
  render(<App services={createPlatformServices()} />);
  await settleScreen();
}

/** Presses the topmost control with each of `labels`, in order. */
export async function pressControls(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getAllByLabelText(label).at(-1));
    await settleScreen();
  }
}
