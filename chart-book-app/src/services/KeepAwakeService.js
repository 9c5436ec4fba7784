export function createKeepAwakeService() {
  return {};
}
