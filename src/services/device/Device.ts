export interface Device {
  /** ISO 639-1 codes of the system languages, most preferred first. */
  getLanguageCodes(): string[];
  /** The region code of the system; it may be empty or name no country. */
  getCountryCode(): string;
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
