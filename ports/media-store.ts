export interface PutOptions {
  onProgress?(sentBytes: number): void;
  /** Stops the upload. Putting the same path again carries on from there. */
  signal?: AbortSignal;
}

export interface MediaStore {
  /** Repeat-safe. The file can be opened only once all of it has arrived. */
  put(path: string, bytes: Uint8Array, mime: string, options?: PutOptions): Promise<void>;
  /** A link that lasts 15 minutes. Its ticket must go in a header, which `requestFor` sees to. */
  getUrl(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}
