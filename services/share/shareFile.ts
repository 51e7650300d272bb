import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { MEDIA_TYPES } from './types';
import type { ShareFile } from './types';

export const shareFile: ShareFile = async ({ name, format, text }) => {
  // The last file goes now, not after sharing: the receiving app may read it much later.
  const folder = new Directory(Paths.cache, 'export');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, MEDIA_TYPES[format]);
};
