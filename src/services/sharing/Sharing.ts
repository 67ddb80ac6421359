export interface Sharing {
  /** Opens the system share sheet. Resolves when the user dismisses it, too. */
  shareText(text: string): Promise<void>;
}
