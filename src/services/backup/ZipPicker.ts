export interface PickedZip {
  uri: string;
  /** The space that `BackupWorkspace.importFile` needs: 0 if it is a move, or is not known. */
  importBytes: number;
}

export interface ZipPicker {
  /** Resolves null when the user cancels. */
  pickZip(): Promise<PickedZip | null>;
}
