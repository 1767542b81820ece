/** A file that the user chose. `uri` is temporary: copy it with `FileStore.importFile`. */
export interface PickedFile {
  uri: string;
  mime: string;
  size: number;
}

/** A file in the app's documents directory. `id` becomes its id on the server. */
export interface LocalFile {
  id: string;
  /** Relative, because the directory's path changes when iOS updates the app. */
  name: string;
  mime: string;
  size: number;
}

export interface PhotoPicker {
  /**
   * Resolves to upright JPEGs of at most `maxEdgePx` on the long edge, or to none when the user
   * cancels. The camera source needs the camera permission.
   */
  pickPhotos(options: {
    source: 'camera' | 'gallery';
    maxCount: number;
    maxEdgePx: number;
  }): Promise<PickedFile[]>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickPdf(): Promise<PickedFile | null>;
}

/** Files in the documents directory, which the OS does not purge, by relative name. */
export interface FileStore {
  importFile(uri: string, name: string): Promise<void>;
  /** Resolves to the size in bytes. */
  writeBase64(name: string, base64: string): Promise<number>;
  hasFile(name: string): Promise<boolean>;
  /** Also resolves when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  /** A URI that `Image` can display. */
  getUri(name: string): Promise<string>;
  /** The value to append to a `FormData`. */
  createUploadPart(file: LocalFile): Promise<unknown>;
  /**
   * Resolves to a displayable URI. It downloads `url` unless the download cache has `name`, and
   * rejects for any status but 200.
   */
  downloadFile(options: {
    url: string;
    headers: Record<string, string>;
    name: string;
  }): Promise<string>;
  clearDownloads(): Promise<void>;
}
