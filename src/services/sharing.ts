export interface Sharing {
  /** Resolves when the share sheet closes. */
  shareFile(uri: string, fileType: { mimeType: string; uniformTypeId: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
