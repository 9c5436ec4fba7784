export function createSampleService() {
  return {};
}
