/**
 * A browser clears all of a site's storage together, so a second copy there would save nothing.
 * Once there is a book, the browser is asked not to clear it.
 */
export function createSafetyCopyService() {
  let asking;

  return {
    update() {
      asking ??= navigator.storage.persist().catch(() => false);
    },
    findLost: async () => [],
    forgetLost() {},
  };
}
