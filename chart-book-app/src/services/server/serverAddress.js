const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])(?=$|[:/])/i;

/**
 * A server's address as it was typed, made whole. Null unless it is https or on this device, so
 * that no password or token crosses a network in the clear.
 */
export function readServerAddress(typed) {
  const text = typed.trim();
  const scheme = LOOPBACK.test(text) ? 'http://' : 'https://';
  try {
    const url = new URL(text.includes('://') ? text : scheme + text);
    const isSafe =
      url.protocol === 'https:' || (url.protocol === 'http:' && LOOPBACK.test(url.hostname));
    if (!isSafe || /[\s@?#]/.test(text)) return null;
    return url.origin + url.pathname.replace(/\/+$/, '');
  } catch {
    return null;
  }
}
