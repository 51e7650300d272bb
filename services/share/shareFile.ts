import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { MEDIA_TYPES } from './types';
import type { ShareFile } from './types';

export const shareFile: ShareFile = async ({ name, format, text }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, MEDIA_TYPES[format]);
};
