/** Each method rejects if the device cannot perform it. */
export interface Messaging {
  openDialer(phone: string): Promise<void>;
  openSms(phone: string, body?: string): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
