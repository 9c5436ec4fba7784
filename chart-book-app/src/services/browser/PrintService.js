const FRAME_ID = 'print-frame';

const eventOf = (target, type) =>
  new Promise((resolve) => target.addEventListener(type, resolve, { once: true }));

/** A frame that is not displayed at all prints blank in some browsers, so this one has no size. */
async function loadFrame(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, srcdoc: html, tabIndex: -1, ariaHidden: 'true' });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  document.body.append(frame);
  await eventOf(frame, 'load');
  await Promise.all(Array.from(frame.contentDocument.fonts, (font) => font.load()));
  return frame;
}

async function print({ html, name, signal }) {
  const frame = await loadFrame(html);
  if (signal.aborted) return frame.remove();
  // A saved PDF is named after the tab, not the frame.
  const { title } = document;
  document.title = name;
  frame.contentWindow.print();
  document.title = title;
}

export function createPrintService() {
  return {
    /** A browser makes a PDF only through its print dialog. */
    makesPdf: false,
    print,
    sharePdf: print,
  };
}
