import { saveFile } from './saveFile';
import type { FileSharer } from '../types';

export const fileSharer: FileSharer = {
  async sharePdf(fileName, content) {
    saveFile(new Blob([content], { type: 'application/pdf' }), fileName);
  },
};
