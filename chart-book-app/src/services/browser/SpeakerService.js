export function createSpeakerService() {
  return {};
}
