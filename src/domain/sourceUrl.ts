/** `insecure` and `document` addresses need the system browser. A `blocked` one never opens. */
type SourceUrlKind = 'page' | 'insecure' | 'document' | 'blocked';

// Captures the host name, skipping any user name that could pose as one.
const WEB_URL_PATTERN = /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\:@]+)/i;
// A file name can end the path or a query parameter of a download address.
const DOCUMENT_PATTERN = /\.(pdf|hwpx?|docx?|xlsx?|pptx?|csv|zip)($|[?#&;])/i;
const SECURE_URL_PATTERN = /^https:/i;
// Traffic to these hosts never leaves the phone, so browsers treat them as secure.
const LOOPBACK_HOST_NAMES = ['localhost', '127.0.0.1'];

/** Returns undefined unless the scheme of `url` is http or https. */
export function getHostName(url: string): string | undefined {
  return WEB_URL_PATTERN.exec(url)?.[1].toLowerCase();
}

export function classifySourceUrl(url: string): SourceUrlKind {
  const hostName = getHostName(url);
  if (hostName === undefined) {
    return 'blocked';
  }
  if (DOCUMENT_PATTERN.test(url.replace(WEB_URL_PATTERN, ''))) {
    return 'document';
  }
  return SECURE_URL_PATTERN.test(url) || LOOPBACK_HOST_NAMES.includes(hostName)
    ? 'page'
    : 'insecure';
}
