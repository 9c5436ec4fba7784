import { joinChartTexts } from '../../music/formats/recordList.js';
import { LIMITS } from '../../music/limits.js';
import { readTextFile } from '../readTextFile.js';

const hasFiles = ({ dataTransfer }) => dataTransfer.types.includes('Files');

async function readDroppedFiles(files) {
  const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
  if (totalBytes > LIMITS.importBytes) return { failure: 'tooLarge' };
  const inputs = await Promise.all(files.map((file) => readTextFile(file, LIMITS.importBytes)));
  const failedInput = inputs.find(({ failure }) => failure);
  return failedInput ?? { text: joinChartTexts(inputs.map(({ text }) => text)) };
}

// A browser fires `drop` only where the default action of `dragover` was prevented.
function handleDragOver(event) {
  if (hasFiles(event)) event.preventDefault();
}

export function createIncomingService() {
  return {
    supportsDrop: true,

    /** Calls `listener` with a TextInput for each drop of files. Returns the unsubscribe function. */
    subscribe(listener) {
      async function handleDrop(event) {
        if (!hasFiles(event)) return;
        event.preventDefault();
        listener(await readDroppedFiles([...event.dataTransfer.files]));
      }

      const controller = new AbortController();
      window.addEventListener('dragover', handleDragOver, { signal: controller.signal });
      window.addEventListener('drop', handleDrop, { signal: controller.signal });
      return () => controller.abort();
    },
  };
}
