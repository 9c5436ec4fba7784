export function createDocumentService() {
  return {};
}
