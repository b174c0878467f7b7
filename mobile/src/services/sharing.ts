import type { View } from 'react-native';

export interface TextFile {
  name: string;
  mimeType: string;
  /** A long text comes in parts, which are written one at a time. */
  text: string | readonly string[];
}

export interface PickedFile {
  name: string;
  bytes: number;
  readText(): Promise<string>;
}

/** The system never says whether anything was sent, so neither does this. */
export interface Sharing {
  shareText(text: string, subject?: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** Shares a PNG image of `view`, which needs `collapsable={false}` on Android. */
  shareView(view: View, fileName: string): Promise<void>;
  /** Nothing when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Deletes the copies that sharing and picking have left on this phone. */
  forgetFiles(): void;
}
