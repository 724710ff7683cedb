export interface ReadyPdf {
  /** Hands the file to the system. It cannot tell whether the user then sent it. */
  share(): Promise<void>;
}
