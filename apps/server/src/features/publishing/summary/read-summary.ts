import { dirname } from 'node:path';
import { sha256 } from '../../../digest';
import { FileProblem } from '../../../input/findings';
import { readBytes, readText } from '../../../input/read-file';
import type { CourseFolder } from '../course-folder';
import { publishLimits } from '../limits';
import type { ReadingCache } from '../reading-cache';
import type { PreparedSummary } from './prepare-summary';

/** An image that was missing and is now there changes the summary too. */
function stateOf(image: Buffer | FileProblem): string {
  return image instanceof FileProblem ? image.message : sha256(image);
}

/** Reads a summary file with its images, and prepares it unless none of them has changed. */
export async function readSummary(
  file: string,
  folder: CourseFolder,
  cached: ReadingCache,
): Promise<PreparedSummary> {
  const text = readText(file, publishLimits.summaryBytes);

  function imageNamed(name: string): Buffer | FileProblem {
    try {
      return readBytes(folder.locate(name, dirname(file)), publishLimits.imageBytes);
    } catch (error) {
      if (error instanceof FileProblem) return error;
      throw error;
    }
  }

  const { summary } = await cached({
    as: 'summary',
    file,
    text,
    read: async () => {
      // Loaded on use, so that an unchanged course does not wait for the HTML and TeX libraries.
      const { prepareSummary } = await import('./prepare-summary');
      const images: { name: string; state: string }[] = [];
      const summary = await prepareSummary(text, (name) => {
        const image = imageNamed(name);
        images.push({ name, state: stateOf(image) });
        if (image instanceof FileProblem) throw image;
        return image;
      });
      return { summary, images };
    },
    stillHolds: ({ images }) =>
      images.every(({ name, state }) => stateOf(imageNamed(name)) === state),
  });
  return summary;
}
