import { Platform, ScrollView } from 'react-native';
import { version } from 'react-native/package.json';

// The preset reports version 1000.0.0, which makes libraries select code for other releases.
const [major, minor, patch] = version.split('.').map(Number);
Platform.constants.reactNativeVersion = { major, minor, patch };

// The preset's mock returns undefined, where a mounted ScrollView returns its native view tag.
ScrollView.prototype.getScrollableNode = () => 1;
