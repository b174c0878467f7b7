import type { ReactNode } from 'react';

export function UploadKeeper(): ReactNode {
  return null;
}
