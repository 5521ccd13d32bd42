export interface About {
  version: string;
  supportEmail: string;
  /** Rejects when no installed app opens web links. */
  openPrivacyPolicy: () => Promise<void>;
  /** Rejects when no mail app is installed. */
  composeSupportEmail: () => Promise<void>;
}
