import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Guitar from 'lucide-react-native/icons/guitar';
import Library from 'lucide-react-native/icons/library';
import ListMusic from 'lucide-react-native/icons/list-music';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { renderScreenLayout } from '../components/common/ScreenVisibility.js';
import { useScreenShape } from '../components/common/useScreenShape.js';
import { TOUCH_TARGET, colors } from '../constants/look.js';
import ChordLookupScreen from './ChordLookupScreen.js';
import ExercisesScreen from './ExercisesScreen.js';
import PlaylistsScreen from './PlaylistsScreen.js';
import SettingsScreen from './SettingsScreen.js';
import SongListScreen from './SongListScreen.js';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;
const TABS = [
  ['Library', SongListScreen, Library],
  ['Playlists', PlaylistsScreen, ListMusic],
  ['Exercises', ExercisesScreen, Dumbbell],
  ['Chords', ChordLookupScreen, Guitar],
  ['Settings', SettingsScreen, Settings],
];

export default function HomeTabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { isShort } = useScreenShape();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.violetText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: (isShort ? TOUCH_TARGET : TAB_BAR_HEIGHT) + bottom },
      }}
    >
      {TABS.map(([name, screen, Icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: ({ color }) => <Icon color={color} size={22} />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: 'System', fontSize: 12, lineHeight: 16 },
});
