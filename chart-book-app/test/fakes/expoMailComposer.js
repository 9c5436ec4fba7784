import { File } from 'expo-file-system';

// A fake of expo-mail-composer. Like its Swift and Kotlin modules, `composeAsync` rejects without
// a mail account, and an attachment must be a readable local file.

export const mailDevice = { hasAccount: true, drafts: [] };

export const isAvailableAsync = async () => mailDevice.hasAccount;

export async function composeAsync({ subject, body, attachments = [] }) {
  if (!mailDevice.hasAccount) throw new Error('Mail services are not available');
  const files = attachments.map((uri) => new File(uri));
  if (files.some((file) => !file.exists)) throw new Error('An attachment is not readable');
  mailDevice.drafts.push({ subject, body, files });
  return { status: 'sent' };
}
