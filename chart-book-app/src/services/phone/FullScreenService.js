import { setStatusBarHidden } from 'expo-status-bar';

export function createFullScreenService() {
  return {
    enter: () => setStatusBarHidden(true),
    exit: () => setStatusBarHidden(false),
  };
}
