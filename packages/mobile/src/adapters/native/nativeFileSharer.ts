import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharer } from '../FileSharer';

export const nativeFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    // The library's Android FileProvider exposes the cache directory. The file
    // stays there, because the receiving app may read it after `open` resolves.
    await writeFile(`${CachesDirectoryPath}/${fileName}`, content, 'utf8');
    await Share.open({
      url: `file://${CachesDirectoryPath}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
