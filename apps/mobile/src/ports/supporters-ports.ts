export interface LinkSharer {
  /** Opens the system share sheet. Android does not report whether the user then sent text. */
  shareText(text: string): Promise<'opened' | 'unavailable'>;
}

export interface SupportersPorts {
  linkSharer: LinkSharer;
}
