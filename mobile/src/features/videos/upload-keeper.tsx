import { type ReactNode, useEffect } from 'react';
import { useUploads } from './use-clips';

/** Works the upload queue while the phone is signed in, whichever screen is open. */
export function UploadKeeper(): ReactNode {
  const uploads = useUploads();
  useEffect(() => {
    uploads.start();
    return () => uploads.stop();
  }, [uploads]);
  return null;
}
