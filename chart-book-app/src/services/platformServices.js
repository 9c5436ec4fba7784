import { Platform } from 'react-native';
import { createBrowserServices } from './browser/browserServices.js';
import { createPhoneServices } from './phone/phoneServices.js';

// Both sets are in every bundle, so no service touches its platform until it is made.
export const createPlatformServices = () =>
  Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
