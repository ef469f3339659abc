import { compareText, type Level } from '@lectern/domain';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { forEachInSlices, nextSlice, plainText, SearchIndex } from '../search';
import { sortKeyOf, type ListedCourse } from './read-answer';

export interface Area {
  name: string;
  courses: ListedCourse[];
}

/** Shorter words are mostly "of", "and" and their kin, which say nothing of the subject. */
const SUBJECT_LETTERS = 4;
/** Enough of a word to tell its subject: "computer" and "computing" agree. */
const STEM_LETTERS = 6;

function fieldsOf({ title, disciplineTitles, area, description }: ListedCourse): string[] {
  return [title, area, disciplineTitles.join('\n'), description];
}

/** One edition of the catalogue in memory. It can be browsed before it can be searched. */
export class Listing {
  index: SearchIndex<ListedCourse> | null = null;
  /** In order of name. */
  areas: Area[] = [];
  private readonly byId = new Map<string, ListedCourse>();
  private readonly byArea = new Map<string, Area>();
  private indexing?: Promise<void>;

  private constructor(
    /** In order of title. */
    readonly courses: readonly ListedCourse[],
    readonly etag: string | null,
  ) {
    makeObservable(this, { index: observableRef });
  }

  static async of(
    courses: readonly ListedCourse[],
    etag: string | null,
    signal?: AbortSignal,
  ): Promise<Listing> {
    const listing = new Listing(courses, etag);
    await forEachInSlices(courses, (course) => listing.add(course), signal);
    listing.areas = Array.from(listing.byArea.values(), (area) => ({
      area,
      key: sortKeyOf(area.name),
    }))
      .sort((a, b) => compareText(a.key, b.key))
      .map(({ area }) => area);
    return listing;
  }

  prepareSearch(signal?: AbortSignal): Promise<void> {
    return (this.indexing ??= this.buildIndex(signal));
  }

  courseById(id: string): ListedCourse | undefined {
    return this.byId.get(id);
  }

  coursesIn(area: string): readonly ListedCourse[] {
    return this.byArea.get(area)?.courses ?? [];
  }

  /** The other courses of an area at one level, those closest in title first. */
  relatedTo(course: Pick<ListedCourse, 'id' | 'title' | 'area'>, level: Level): ListedCourse[] {
    const stems = plainText(course.title)
      .split(' ')
      .filter((word) => word.length >= SUBJECT_LETTERS)
      .map((word) => word.slice(0, STEM_LETTERS));
    const sharing: { other: ListedCourse; shared: number }[] = [];
    const rest: ListedCourse[] = [];
    for (const other of this.coursesIn(course.area)) {
      if (other.level !== level || other.id === course.id) continue;
      const shared = stems.filter((stem) => other.sortKey.includes(stem)).length;
      if (shared > 0) sharing.push({ other, shared });
      else rest.push(other);
    }
    return sharing
      .sort((a, b) => b.shared - a.shared || a.other.title.length - b.other.title.length)
      .map(({ other }) => other)
      .concat(rest);
  }

  private async buildIndex(signal?: AbortSignal): Promise<void> {
    // The list is drawn first.
    await nextSlice(signal);
    const index = await SearchIndex.build(this.courses, fieldsOf, signal);
    runInAction(() => (this.index = index));
  }

  private add(course: ListedCourse): void {
    this.byId.set(course.id, course);
    const area = this.byArea.get(course.area);
    if (area) area.courses.push(course);
    else this.byArea.set(course.area, { name: course.area, courses: [course] });
  }
}
