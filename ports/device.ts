import type { ComponentType } from 'react';

/** A file that the app can read: picked, downloaded or made here. Its name is only a label. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  size: number;
}

/** A file on its way out of the app, where its size does not matter. */
export type NamedFile = Omit<LocalFile, 'size'>;

export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}

export interface DownloadWatch {
  /** Ends the download at once. Nothing that arrives after it has rejected is kept. */
  signal: AbortSignal;
  /** Called whenever bytes arrive. */
  onProgress(): void;
}

/** The app's private folder. Paths are relative to it, such as `uid/outbox/id`. */
export interface Files {
  read(uri: string): Promise<Uint8Array>;
  /** Resolves to the file's uri. Makes its folders, and never leaves half a file. */
  write(path: string, bytes: Uint8Array): Promise<string>;
  /** The uri of the file at this path, or null. Keep paths, not uris: iOS moves the folder. */
  find(path: string): Promise<string | null>;
  /** Like `write`. A refused link rejects as `forbidden`, a broken connection as `offline`. */
  download(link: string, path: string, watch: DownloadWatch): Promise<string>;
  /** The names inside a folder; none if it does not exist. */
  list(folder: string): Promise<string[]>;
  /** Removes a whole folder, or a file with the copies that `Sharing` made of it, if it exists. */
  remove(path: string): Promise<void>;
  /** Removes the copies that picking, printing and sharing leave behind. */
  clearTemporary(): Promise<void>;
}

/**
 * A cancelled picker resolves to no files. A refused permission rejects as `denied`. Open no picker
 * or share sheet while a modal is closing: iOS shows it on that modal, and it vanishes with it.
 */
export interface Picker {
  /** Check each file's size before reading it: one that is too large to pick may not be readable. */
  documents(options: { mimes: string[]; multiple: boolean }): Promise<LocalFile[]>;
  photos(options: { limit: number }): Promise<LocalImage[]>;
  camera(): Promise<LocalImage[]>;
}

export interface Images {
  /** An upright copy with no metadata, at most `longEdge` pixels long and never enlarged. */
  shrink(
    image: LocalFile,
    options: { longEdge: number; format: 'jpeg' | 'png'; quality: number }
  ): Promise<LocalImage>;
}

/** What the system can tell of a file that it was offered. Only `done` means that the job was done. */
export type Outcome = 'done' | 'cancelled' | 'unknown';

export type ChatApp = 'WhatsApp' | 'WhatsApp Business';

/** Hands files to the world outside the app, each under its `name`. */
export interface Sharing {
  /** Opens the share sheet. `done` means that a message was sent. */
  share(files: NamedFile[], text?: string): Promise<Outcome>;
  /** The installed apps that can open one number's chat with a file. */
  chatApps(): Promise<ChatApp[]>;
  /** `mobile` is in international form, such as +919876543210. */
  shareToChat(file: NamedFile, mobile: string, app: ChatApp): Promise<Outcome>;
  /** Opens the system's print dialog for a PDF. */
  print(file: NamedFile): Promise<Outcome>;
  /** Saves where the user can find them. Resolves to that place in words, or null if cancelled. */
  save(files: NamedFile[]): Promise<string | null>;
  /** Opens a document in whichever app the system has for it. */
  open(file: NamedFile): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  onPage(page: number, pageCount: number): void;
  onError(): void;
}

export interface ScannerProps {
  /** A code counts only if its middle is at least this far inside the view's edges. */
  margin: number;
  /** Fires for as long as a code is in view, so the same code can come many times. */
  onCode(code: string): void;
  /** The same for a code that was read with no position, and so may lie outside the view. */
  onUnplaced(code: string): void;
  onDenied(): void;
}

export interface Device {
  files: Files;
  pick: Picker;
  images: Images;
  sharing: Sharing;
  /** Renders a page of HTML as an A4 PDF. The page sets its margins with an `@page` rule. */
  printToPdf(html: string, name: string): Promise<LocalFile>;
  /** Fills its parent with a zoomable, scrolling PDF. */
  PdfView: ComponentType<PdfViewProps>;
  /** Fills its parent with the camera, asking for permission first. */
  Scanner: ComponentType<ScannerProps>;
}
