export function createTakeFileService() {
  return {};
}
