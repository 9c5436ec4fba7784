/** `code` is one of the server's codes or the app's own, and names the text that is shown. */
export class BackupFailure extends Error {
  constructor(code, message = code) {
    super(message);
    this.code = code;
  }
}

export function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Throws unless the status is a success. The body may be a proxy's page and not the server's JSON. */
export function checkAnswer({ status, body }) {
  if (status < 300) return;
  if (status >= 500) throw new BackupFailure('serverFault');
  const { code, error } = parseOrNull(body) ?? {};
  if (typeof code === 'string') throw new BackupFailure(code, error);
  throw new BackupFailure({ 401: 'signedOut', 413: 'refusedSize' }[status] ?? 'notOurServer');
}

/** Resolves as `exchange` does, and names its failure as a lost connection. */
export const overNetwork = (exchange) =>
  exchange.catch(() => {
    throw new BackupFailure('unreachable');
  });
