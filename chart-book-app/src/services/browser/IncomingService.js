export function createIncomingService() {
  return {};
}
