export interface OutgoingFile {
  /** Holds no householder's text: it shows in download lists and share sheets. */
  name: string;
  mimeType: string;
  text: string;
}

export interface ChosenFile {
  /** Known before it is read, so that a huge file can be refused at once. */
  size: number;
  read: () => Promise<Uint8Array>;
  /** Removes the copy that a phone's picker made. */
  release: () => Promise<void>;
}
