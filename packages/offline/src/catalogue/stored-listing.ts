import { nextSlice } from '../search';
import { Collection } from '../storage/collection';
import type { Database } from '../storage/database';
import type { ListedCourse } from './read-answer';

export interface Edition {
  etag: string | null;
  /** When the server last confirmed it, in milliseconds. */
  checkedAt: number;
}

type Side = 'a' | 'b';

interface Manifest extends Edition {
  side: Side;
  parts: number;
}

const KEY = 'manifest';
const PART_CHARACTERS = 150_000;
const FIXED_CHARACTERS_PER_COURSE = 250;

function* partsOf(courses: readonly ListedCourse[]): Generator<ListedCourse[]> {
  let part: ListedCourse[] = [];
  let characters = 0;
  for (const course of courses) {
    part.push(course);
    characters += FIXED_CHARACTERS_PER_COURSE + course.description.length;
    characters += course.disciplineTitles.join().length;
    if (characters < PART_CHARACTERS) continue;
    yield part;
    [part, characters] = [[], 0];
  }
  if (part.length > 0) yield part;
}

/**
 * The list of courses on the phone. It is kept in small parts, each with its own commit, so that
 * neither the screen nor a progress save waits for it. A new list is written beside the old one,
 * and the last commit switches over.
 */
export class StoredListing {
  private readonly manifests: Collection<Manifest>;
  private readonly sides: Record<Side, Collection<ListedCourse[]>>;

  constructor(
    private readonly database: Database,
    private readonly signal: AbortSignal,
  ) {
    this.manifests = new Collection(database, 'catalogue');
    this.sides = {
      a: new Collection(database, 'catalogue-a'),
      b: new Collection(database, 'catalogue-b'),
    };
  }

  edition(): Promise<Edition | undefined> {
    return this.manifests.read(KEY);
  }

  /** Null when no whole list is stored, or only one of more than about `maxCharacters`. */
  async read(
    maxCharacters = Infinity,
  ): Promise<{ courses: ListedCourse[]; etag: string | null } | null> {
    const manifest = await this.manifests.read(KEY);
    if (!manifest || manifest.parts * PART_CHARACTERS > maxCharacters) return null;
    const courses: ListedCourse[] = [];
    for (let at = 0; at < manifest.parts; at += 1) {
      const part = await this.sides[manifest.side].read(String(at));
      if (!part) return null;
      courses.push(...part);
      await nextSlice(this.signal);
    }
    return { courses, etag: manifest.etag };
  }

  async replace(courses: readonly ListedCourse[], edition: Edition): Promise<void> {
    const old = (await this.manifests.read(KEY))?.side ?? 'b';
    const side = old === 'a' ? 'b' : 'a';
    await this.database.commit((batch) => this.sides[side].clear(batch));
    let parts = 0;
    try {
      for (const part of partsOf(courses)) {
        await this.database.commit((batch) => this.sides[side].put(batch, String(parts), part));
        parts += 1;
        await nextSlice(this.signal);
      }
    } catch (error) {
      // On a full phone, half a list would take the room that progress needs.
      await this.database.commit((batch) => this.sides[side].clear(batch));
      throw error;
    }
    await this.database.commit((batch) => {
      this.manifests.put(batch, KEY, { ...edition, side, parts });
      this.sides[old].clear(batch);
    });
  }

  async confirm(checkedAt: number): Promise<void> {
    const manifest = await this.manifests.read(KEY);
    if (!manifest) return;
    await this.database.commit((batch) =>
      this.manifests.put(batch, KEY, { ...manifest, checkedAt }),
    );
  }
}
