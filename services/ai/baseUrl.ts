import { UserFacingError } from '@/utils/errors';

const MAX_ADDRESS_LENGTH = 2000;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const COMPLETIONS_PATH = '/chat/completions';
const VERSION_SEGMENT_PATTERN = /\/v\d[^/]*(\/|$)/;

const LOCAL_HOSTNAME_PATTERNS = [
  // IPv4 loopback and the RFC 1918 private ranges.
  /^(127|10)(\.\d+){3}$/,
  /^172\.(1[6-9]|2\d|3[01])(\.\d+){2}$/,
  /^192\.168(\.\d+){2}$/,
  // IPv6 loopback and unique local addresses.
  /^\[(::1|f[cd][\da-f]{2}:[\da-f:]*)\]$/,
  // Single-label names, and suffixes that public DNS does not resolve.
  /^[a-z][a-z\d-]*$/,
  /\.(localhost|local|lan|internal|home\.arpa)$/,
];

function isLocalHostname(hostname: string): boolean {
  return LOCAL_HOSTNAME_PATTERNS.some((pattern) => pattern.test(hostname.toLowerCase()));
}

function createMalformedAddressError(message: string): UserFacingError {
  return new UserFacingError(message, 'Enter a web address, such as https://example.com/v1.');
}

function parseUrl(url: string): URL {
  try {
    return new URL(url);
  } catch {
    throw createMalformedAddressError('address is not a valid URL');
  }
}

/** Without a scheme, a local host defaults to `http:` and any other host to `https:`. */
function parseAddress(address: string): URL {
  if (SCHEME_PATTERN.test(address)) return parseUrl(address);
  const httpsUrl = parseUrl(`https://${address}`);
  return isLocalHostname(httpsUrl.hostname) ? parseUrl(`http://${address}`) : httpsUrl;
}

function validateUrl(url: URL): void {
  if (url.protocol !== 'https:' && url.protocol !== 'http:') {
    throw createMalformedAddressError(`address has unsupported protocol ${url.protocol}`);
  }
  if (url.protocol === 'http:' && !isLocalHostname(url.hostname)) {
    throw new UserFacingError(
      'address uses http: with a non-local hostname',
      'Use https:// for this address. Plain http:// is only for your own network.',
    );
  }
  // The address is a setting and enters backups, so it must not be able to carry a secret.
  if (url.username || url.password || url.search) {
    throw new UserFacingError(
      'address contains credentials or a query string',
      'Leave out any password and anything after "?". The key has its own field.',
    );
  }
}

function normalizePath(pathname: string): string {
  const path = pathname.replace(/\/+$/, '');
  // A full endpoint URL states the base path exactly, including one without a version segment.
  if (path.endsWith(COMPLETIONS_PATH)) return path.slice(0, -COMPLETIONS_PATH.length);
  return VERSION_SEGMENT_PATTERN.test(path) ? path : `${path}/v1`;
}

/** Converts an address as typed into the base URL of the API. Throws `UserFacingError`. */
export function normalizeBaseUrl(rawAddress: string): string {
  const address = rawAddress.trim();
  if (!address) {
    throw new UserFacingError('address is empty', "Add your server's address in the AI settings.");
  }
  if (address.length > MAX_ADDRESS_LENGTH) {
    throw createMalformedAddressError(
      `address.length ${address.length} exceeds ${MAX_ADDRESS_LENGTH}`,
    );
  }
  const url = parseAddress(address);
  validateUrl(url);
  return `${url.protocol}//${url.host.toLowerCase()}${normalizePath(url.pathname)}`;
}
