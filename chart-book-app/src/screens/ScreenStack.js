import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { renderScreenLayout } from '../components/common/ScreenVisibility.js';
import IncomingCharts from '../components/importing/IncomingCharts.js';
import { colors } from '../constants/look.js';
import { useServices } from '../stores/hooks.js';
import AccountScreen from './AccountScreen.js';
import AddonsScreen from './AddonsScreen.js';
import BackupScreen from './BackupScreen.js';
import ChartScreen from './ChartScreen.js';
import CreditsScreen from './CreditsScreen.js';
import EditorScreen from './EditorScreen.js';
import HomeTabs from './HomeTabs.js';
import ImportScreen from './ImportScreen.js';
import PlaylistScreen from './PlaylistScreen.js';
import RecordingsScreen from './RecordingsScreen.js';

const Stack = createStackNavigator();

// A browser would detach a screen with `display: none`; `renderScreenLayout` hides it instead.
const DETACHES_PREVIOUS_SCREEN = Platform.OS !== 'web';

// Each screen above the tabs, and its path in a browser's address bar.
const SCREENS = [
  ['Chart', ChartScreen, 'song/:songId'],
  ['Recordings', RecordingsScreen, 'song/:songId/recordings'],
  ['Editor', EditorScreen, 'edit/:songId?'],
  ['Playlist', PlaylistScreen, 'playlist/:playlistId'],
  ['Import', ImportScreen, 'import'],
  ['Addons', AddonsScreen, 'add-ons'],
  ['Backup', BackupScreen, 'backup'],
  ['Account', AccountScreen, 'account'],
  ['Credits', CreditsScreen, 'credits'],
];

const ADDRESSES = {
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: {
          Library: '',
          Playlists: 'playlists',
          Exercises: 'exercises',
          Chords: 'chords',
          Settings: 'settings',
        },
      },
      ...Object.fromEntries(SCREENS.map(([name, , path]) => [name, path])),
    },
  },
};

const NAVIGATION_LOOK = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.violetText,
    background: colors.page,
    card: colors.panel,
    border: colors.border,
  },
};

export default function ScreenStack() {
  const { t } = useTranslation();
  const { hasAddressBar } = useServices();
  const [isReady, setReady] = useState(false);
  const titleOf = (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · ');

  return (
    <NavigationContainer
      theme={NAVIGATION_LOOK}
      linking={hasAddressBar ? ADDRESSES : undefined}
      documentTitle={{ formatter: titleOf }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          detachPreviousScreen: DETACHES_PREVIOUS_SCREEN,
          cardStyle: styles.card,
        }}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        {SCREENS.map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
      {isReady && <IncomingCharts />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // Without it a screen does not scroll in a browser.
  card: { flex: 1 },
});
