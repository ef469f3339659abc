import { routes, type CatalogueCourse } from '@lectern/domain';
import { AbandonedError, forEachInSlices, nextSlice, plainText, sortInSlices } from '../search';

export interface ListedCourse extends CatalogueCourse {
  /** The title without case or accents, and with numbers padded so that 2 comes before 10. */
  sortKey: string;
}

const OPENING = '{"courses":[';
const CLOSING = ']}';
const PIECE_CHARACTERS = 8_000;

/** The answer as several small answers, or whole if it is not laid out as the server writes it. */
function* piecesOf(text: string): Generator<string> {
  // Inside a JSON string a quote is escaped, so this can only be where one object follows another.
  const seam = /\},\{"\w/g;
  let opening = '';
  let start = 0;
  while (text.startsWith(OPENING)) {
    seam.lastIndex = start + PIECE_CHARACTERS;
    const found = seam.exec(text);
    if (!found) break;
    yield opening + text.slice(start, found.index + 1) + CLOSING;
    opening = OPENING;
    start = found.index + 2;
  }
  yield opening + text.slice(start);
}

export function sortKeyOf(name: string): string {
  return plainText(name).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
}

/** The courses of `GET /courses` in order of title, read in slices. Null if it is not that answer. */
export async function readAnswer(
  text: string,
  signal?: AbortSignal,
): Promise<readonly ListedCourse[] | null> {
  const courses: ListedCourse[] = [];
  const read = (piece: string): void => {
    for (const course of routes.catalogue.answer.parse(JSON.parse(piece)).courses) {
      courses.push({ ...course, sortKey: sortKeyOf(course.title) });
    }
  };
  // Receiving the text has already used up this slice.
  await nextSlice(signal);
  try {
    await forEachInSlices(piecesOf(text), read, signal);
  } catch (error) {
    if (error instanceof AbandonedError) throw error;
    return null;
  }
  return sortInSlices(courses, ({ sortKey }) => sortKey, signal);
}
