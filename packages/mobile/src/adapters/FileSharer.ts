export interface SharedFile {
  /** A base name with an extension and no directory. */
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileSharer {
  /** Opens the system share sheet. It also resolves when the driver cancels. */
  shareFile(file: SharedFile): Promise<void>;
}
