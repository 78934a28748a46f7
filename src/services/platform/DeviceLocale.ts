export interface DeviceLocale {
  /** BCP 47, such as "en-US". */
  languageTag: string;
  /** IANA, such as "America/New_York". */
  timeZone: string;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
}
