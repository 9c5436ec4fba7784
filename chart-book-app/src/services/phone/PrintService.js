export function createPrintService() {
  return {};
}
