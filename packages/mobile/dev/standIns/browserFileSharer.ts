import type { FileSharer } from '../../src/adapters/FileSharer';

/** Downloads the file in place of opening a share sheet. */
export const browserFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
  },
};
