export function createNetworkService() {
  return {};
}
