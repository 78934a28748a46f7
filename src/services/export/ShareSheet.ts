export interface SharedContent {
  /** `uri` must be in the cache directory, the only one that Android's file provider covers. */
  file?: { uri: string; mimeType: string };
  message?: string;
}

export interface ShareSheet {
  /** Resolves false when the user dismisses the sheet. */
  shareContent(content: SharedContent): Promise<boolean>;
}
