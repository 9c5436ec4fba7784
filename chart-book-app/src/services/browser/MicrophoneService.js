export function createMicrophoneService() {
  return {};
}
