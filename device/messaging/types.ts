/** Each method rejects if the device cannot perform it. */
export interface Messaging {
  openDialer(phone: string): Promise<void>;
  openSms(phone: string, body?: string): Promise<void>;
  /** Android reports "shared" for a dismissed sheet too. */
  shareText(text: string): Promise<'shared' | 'dismissed'>;
  copyText(text: string): Promise<void>;
}
