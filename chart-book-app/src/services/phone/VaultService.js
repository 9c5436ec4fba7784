export function createVaultService() {
  return {};
}
