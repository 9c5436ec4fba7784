import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareFile, writeToCache } from './FileService.js';

// Android copies the body into one intent for each mail app, and limits their total size to 1 MB.
const MAX_INLINE_LINK_LENGTH = 20000;

export function createMailService() {
  return {
    /**
     * Opens a draft that has `attachment`, and also `link` if it is short enough. Without a mail
     * account, the attachment goes to the system share sheet, which lists third-party mail apps.
     * @param {object} draft `attachment` is the argument of `files.deliver`.
     * @returns {Promise<{needsManualAttachment: boolean}>}
     */
    async composeMessage({ subject, body, link, attachment }) {
      const file = await writeToCache(attachment);
      if (await isAvailableAsync()) {
        await composeAsync({
          subject,
          body: link.length <= MAX_INLINE_LINK_LENGTH ? `${body}\n\n${link}\n` : body,
          attachments: [file.uri],
        });
      } else {
        await shareFile(file, attachment.mimeType);
      }
      return { needsManualAttachment: false };
    },
  };
}
