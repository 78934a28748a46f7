const MACRO_PATTERN = /\[([A-Z_]+)\]/g;
/** VAST's value for a macro that the player does not provide. */
const UNAVAILABLE_VALUE = '-1';

/** Fills no macro that describes the user or the phone, such as [IFA] or [LATLONG]. */
function expandMacros(urlTemplate: string): string {
  const values: Record<string, string> = {
    CACHEBUSTING: String(Math.floor(Math.random() * 1e8)).padStart(8, '0'),
    TIMESTAMP: encodeURIComponent(new Date().toISOString()),
    LIMITADTRACKING: '1',
  };
  return urlTemplate.replace(MACRO_PATTERN, (_, name: string) => values[name] ?? UNAVAILABLE_VALUE);
}

/** An ad server's reply must not make the app open a local file or another app. */
export function isHttpUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Sends a GET request without cookies to a tag, wrapper or tracking URL. */
export async function requestAdUrl(urlTemplate: string, signal?: AbortSignal): Promise<Response> {
  if (!isHttpUrl(urlTemplate)) {
    throw new Error('Ad URL does not use the http or https scheme');
  }
  return fetch(expandMacros(urlTemplate), { credentials: 'omit', signal });
}
