export function createSafetyCopyService() {
  return {};
}
