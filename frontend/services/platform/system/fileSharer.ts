import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../types';

export const SHARED_FILES_CACHE_NAME = 'shared';

export const fileSharer: FileSharer = {
  async sharePdf(fileName, content) {
    const directory = new Directory(Paths.cache, SHARED_FILES_CACHE_NAME);
    // The previous file is deleted only now, because Android apps read it after `shareAsync` resolves.
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
