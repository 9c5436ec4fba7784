export function createClipboardService() {
  return {};
}
