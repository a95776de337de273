export type PickedFile = { status: 'read'; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface Files {
  /** Hands a JSON file to the share sheet, or downloads it in a browser. Also resolves if the sheet is dismissed. */
  shareJsonFile(fileName: string, text: string): Promise<{ byteCount: number }>;
  /** Lets the user pick a file of any type. A file over `maxBytes` is not read. */
  pickTextFile(maxBytes: number): Promise<PickedFile>;
}
