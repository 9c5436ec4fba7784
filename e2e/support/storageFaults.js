/** Makes every IndexedDB write throw QuotaExceededError until the page is reloaded. */
export const simulateFullStorage = (page) =>
  page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Quota exceeded', 'QuotaExceededError');
    };
  });
