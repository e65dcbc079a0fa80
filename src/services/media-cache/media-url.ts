const MEDIA_URL_PATTERN = /^\/media\/(.+?)(\.\w+)\?sha256=([0-9a-f]{64})$/;

export interface MediaLocation {
  /** The URL without its digest; equal for all versions of a file. */
  path: string;
  sha256: string;
  fileName: string;
  /** The start of `fileName` that all versions of the file share. */
  fileNamePrefix: string;
}

/** Parses a catalog URL of the form /media/PATH?sha256=DIGEST. */
export function parseMediaUrl(mediaUrl: string): MediaLocation {
  const [, stem, extension, sha256] = MEDIA_URL_PATTERN.exec(mediaUrl) ?? [];
  if (!stem || !extension || !sha256) {
    throw new Error(`mediaUrl must have the form /media/PATH?sha256=DIGEST: ${mediaUrl}`);
  }
  const fileNamePrefix = `${stem.replace(/[^\w-]/g, '_')}.`;
  return {
    path: `/media/${stem}${extension}`,
    sha256,
    fileName: `${fileNamePrefix}${sha256}${extension}`,
    fileNamePrefix,
  };
}
