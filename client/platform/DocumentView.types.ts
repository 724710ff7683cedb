export interface DocumentViewProps {
  html: string;
  /** What a screen reader calls the document. */
  label: string;
  /** 1 fits the sheet to the width. */
  zoom?: number;
}
