export function createMailService() {
  return {};
}
