export function createFileService() {
  return {};
}
