export function createKeyPressService() {
  return {};
}
