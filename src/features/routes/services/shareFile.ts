import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareFile } from '../types';

export const shareFile: ShareFile = async ({ name, text, mimeType, uti }) => {
  // The other app may read the file after the sheet closes, so it stays until the next share.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uti });
};
