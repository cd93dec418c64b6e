export interface SharedFile {
  name: string;
  text: string;
  mimeType: string;
  /** The iOS Uniform Type Identifier. */
  uti: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** The system's share sheet and document picker. Dismissing either is not an error. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null when the picker is dismissed. */
  pickFile(): Promise<PickedFile | null>;
}
