export interface Pdf {
  /** Prints a page to a PDF that is named after `title`, and opens the share sheet with it. */
  share(document: { title: string; html: string }): Promise<void>;
}
