import { VASTClient } from '@dailymotion/vast-client';
import { DOMParser } from '@xmldom/xmldom';
import { SECOND_MS } from '../../utils/time';
import { isHttpUrl, requestAdUrl } from './requestAdUrl';

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;
/** The tag and the five wrappers that VAST asks a player to follow. */
const MAX_REQUEST_COUNT = 6;
const MAX_XML_LENGTH = 500_000;
const PREFERRED_HEIGHT_PX = 720;

export interface VastAd {
  videoUrl: string;
  /** Impression and start tracking URLs. */
  startUrls: string[];
  completionUrls: string[];
}

// The library types its results as `any`. These are the fields that the app reads.
interface MediaFile {
  fileURL: string;
  mimeType: string | null;
  height: number;
}

interface ParsedAd {
  impressionURLTemplates: { url: string }[];
  creatives: { mediaFiles?: MediaFile[]; trackingEvents: Record<string, string[] | undefined> }[];
}

function throwXmlError(message: string): never {
  throw new Error(`VAST response is not well-formed XML: ${message}`);
}

async function fetchVastDocument(url: string, signal: AbortSignal): Promise<Document> {
  const response = await requestAdUrl(url, signal);
  const text = await response.text();
  if (!response.ok || text.length > MAX_XML_LENGTH) {
    throw new Error(`VAST response has status ${response.status} and length ${text.length}`);
  }
  const parser = new DOMParser({ errorHandler: (_level, message) => throwXmlError(message) });
  const xml = parser.parseFromString(text, 'text/xml');
  // The library requests <Error> URLs with `new Image()`, which throws on Hermes.
  for (const element of Array.from(xml.getElementsByTagName('Error'))) {
    element.parentNode?.removeChild(element);
  }
  return xml;
}

function chooseMediaFile(mediaFiles: MediaFile[]): MediaFile | undefined {
  const getHeightDifference = (file: MediaFile): number =>
    Math.abs(file.height - PREFERRED_HEIGHT_PX);
  return mediaFiles
    .filter(file => file.mimeType === 'video/mp4' && isHttpUrl(file.fileURL))
    .sort((first, second) => getHeightDifference(first) - getHeightDifference(second))[0];
}

function findPlayableAd(ads: ParsedAd[]): VastAd | null {
  for (const { creatives, impressionURLTemplates } of ads) {
    for (const { mediaFiles = [], trackingEvents } of creatives) {
      const mediaFile = chooseMediaFile(mediaFiles);
      if (mediaFile !== undefined) {
        const impressionUrls = impressionURLTemplates.map(({ url }) => url);
        return {
          videoUrl: mediaFile.fileURL,
          startUrls: [...impressionUrls, ...(trackingEvents.start ?? [])],
          completionUrls: trackingEvents.complete ?? [],
        };
      }
    }
  }
  return null;
}

/** Resolves the tag's first linear MP4 ad, or null for no fill. Rejects on a failed request. */
export async function loadVastAd(tagUrl: string): Promise<VastAd | null> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), LOAD_TIMEOUT_MS);
  let requestCount = 0;

  // The library's own handler takes React Native for a browser, and needs a global DOMParser.
  const urlHandler = {
    async get(url: string): Promise<{ xml: Document }> {
      requestCount += 1;
      if (requestCount > MAX_REQUEST_COUNT) {
        throw new Error(`VAST wrappers need more than ${MAX_REQUEST_COUNT} requests`);
      }
      return { xml: await fetchVastDocument(url, abortController.signal) };
    },
  };

  try {
    const { ads } = await new VASTClient().get(tagUrl, { urlHandler, resolveAll: true });
    return findPlayableAd(ads);
  } finally {
    clearTimeout(timer);
  }
}
