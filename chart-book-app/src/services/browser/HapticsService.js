export function createHapticsService() {
  return {};
}
