export function createServerServices() {
  return {};
}
