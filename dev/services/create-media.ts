import type { Media } from '../../src/services/media';
import { simulateSlowOperation } from '../delays';
import type { PreviewParameters } from '../parameters';
import type { FileStore } from './create-file-store';
import { extractThumbnail } from './extract-thumbnail';

/** A download stands in for both the gallery and the share sheet. */
export function createMedia({ gallery }: PreviewParameters, files: FileStore): Media {
  async function downloadFile(path: string): Promise<void> {
    if (files.getInfo(path) === null) throw new Error(`File ${path} does not exist.`);
    const link = document.createElement('a');
    link.href = files.getUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }

  return {
    async createThumbnail(videoPath, timeMs, outputPath) {
      await files.writeFile(outputPath, await extractThumbnail(files.getUri(videoPath), timeMs));
    },

    async saveToGallery(videoPath) {
      if (gallery === 'denied') return 'denied';
      if (gallery === 'slow') await simulateSlowOperation();
      await downloadFile(videoPath);
      return 'saved';
    },

    shareVideo: downloadFile,
  };
}
