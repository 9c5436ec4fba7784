import { createFileService } from './FileService.js';

// Some mail clients truncate or ignore a longer mailto: URL.
const MAX_URL_LENGTH = 2000;

const encodeField = (text) => encodeURIComponent(text.toWellFormed().replaceAll('\n', '\r\n'));

const createMailtoUrl = (subject, body) =>
  `mailto:?subject=${encodeField(subject)}&body=${encodeField(body)}`;

function openUrl(url) {
  const anchor = document.createElement('a');
  anchor.href = url;
  // A webmail handler would otherwise replace the app in its tab.
  anchor.target = '_blank';
  anchor.click();
}

// expo-mail-composer's web version encodes spaces as `+`, which mail clients show literally.
export function createMailService() {
  const files = createFileService();
  return {
    /** A mailto: URL cannot carry a file, so `attachment` is downloaded if `link` does not fit. */
    async composeMessage({ subject, body, link, attachment }) {
      const urlWithLink = createMailtoUrl(subject, `${body}\n\n${link}\n`);
      const needsManualAttachment = urlWithLink.length > MAX_URL_LENGTH;
      if (needsManualAttachment) await files.deliver(attachment);
      openUrl(needsManualAttachment ? createMailtoUrl(subject, body) : urlWithLink);
      return { needsManualAttachment };
    },
  };
}
