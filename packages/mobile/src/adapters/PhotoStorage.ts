/** Sign photos. Each `photoPath` is relative to the documents directory. */
export interface PhotoStorage {
  /**
   * Stores an upright copy of a temporary image (1600 px long edge, JPEG 80,
   * no metadata), deletes the temporary file and returns the copy's path.
   */
  importPhoto(temporaryUri: string): Promise<string>;
  /** Stores JPEG bytes unchanged and returns their path. */
  writePhoto(bytes: ArrayBuffer): Promise<string>;
  readPhoto(photoPath: string): Promise<ArrayBuffer>;
  /** Resolves if the photo is already absent. */
  deletePhoto(photoPath: string): Promise<void>;
  listPhotoPaths(): Promise<string[]>;
  /** Returns the absolute URI, for display and text recognition. */
  resolveUri(photoPath: string): string;
}
