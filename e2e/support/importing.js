import { press, typeInto } from './controls.js';

/** On the Import screen, enters `text` and opens its preview. */
export async function previewText(page, text) {
  await typeInto(page, 'Link or chart text', text);
  await press(page, 'Preview');
}

/** On the Import screen, picks a file that contains `text`. */
export async function previewFile(page, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, 'Open a file');
  await (
    await fileChooser
  ).setFiles({ name: 'charts.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
}
