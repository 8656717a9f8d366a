export type TextFile = {
  name: string;
  mimeType: string;
  content: string;
};

/** The system share sheet and clipboard. Dismissing the sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the copy that `shareFile` leaves on the device, if any. */
  deleteSharedFile(): Promise<void>;
  copyText(text: string): void;
}
