import type { DeviceLocale } from '../platform/DeviceLocale';

export interface Formatter {
  /** `options.timeZone` defaults to the phone's. */
  formatDate(timeMs: number, options: Intl.DateTimeFormatOptions): string;
  /** "1:24 PM" or "13:24". */
  formatTime(timeMs: number, timeZone?: string): string;
  /** Uses a typographic minus sign, and never writes a negative zero. */
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
  /** "1 find" or "1,200 finds". */
  formatCount(count: number, singular: string, plural?: string): string;
}

/** Constructing an Intl formatter is slow on Hermes, so each set of options gets one instance. */
function cacheByOptions<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return options => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

export function createFormatter(locale: DeviceLocale): Formatter {
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale.languageTag, {
        hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
        ...options,
        timeZone: options.timeZone ?? locale.timeZone,
      }),
  );
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale.languageTag, options),
  );

  function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
    const format = getNumberFormat(options);
    const magnitude = format.format(Math.abs(value));
    return value < 0 && magnitude !== format.format(0) ? `−${magnitude}` : magnitude;
  }

  return {
    formatDate: (timeMs, options) => getDateFormat(options).format(timeMs),
    formatTime: (timeMs, timeZone) =>
      getDateFormat({ hour: 'numeric', minute: '2-digit', timeZone }).format(timeMs),
    formatNumber,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
  };
}
