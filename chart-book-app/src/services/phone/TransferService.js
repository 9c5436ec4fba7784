export function createTransferService() {
  return {};
}
