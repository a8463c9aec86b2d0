export interface PickedFile {
  size: number;
  read(): Promise<Uint8Array>;
}

export type SharedType = 'application/zip' | 'text/csv';

/** The share sheet cannot tell whether the user cancelled, so neither can these. */
export interface Files {
  share(name: string, type: SharedType, content: string | Uint8Array): Promise<void>;
  sharePdf(name: string, html: string): Promise<void>;
  /** Null if the user picks none. */
  pick(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking leave behind. */
  clearTemporary(): Promise<void>;
}
