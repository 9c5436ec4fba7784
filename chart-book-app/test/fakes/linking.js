import { Linking } from 'react-native';

/**
 * Gives the preset's Linking mock the native behaviour: `getInitialURL` always resolves to
 * `launchUrl`, and later URLs arrive as `url` events.
 */
export function installLinkingFake(launchUrl) {
  const listeners = new Set();
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  Linking.addEventListener.mockImplementation((_eventType, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return { emitUrl: (url) => listeners.forEach((listener) => listener({ url })) };
}
