import { MEDIA_TYPES } from './types';
import type { ShareFile } from './types';

/** Safari reads the file some time after the click. */
const RELEASE_AFTER_MS = 60_000;

export const shareFile: ShareFile = async ({ name, format, text }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: MEDIA_TYPES[format].mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_AFTER_MS);
};
