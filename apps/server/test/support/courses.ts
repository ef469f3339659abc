import { createReadStream } from 'node:fs';
import type { Cue, Level } from '@lectern/domain';
import type { PreparedCourse, PreparedEssay, PreparedQuestion } from '../../src/features/content';
import { storeVideo, type StoredVideo } from '../../src/features/media';

/** A list of things, or how many of them to make up. Keys default to the place in the list. */
type Some<Spec> = number | Spec[];

interface ClassSpec {
  key?: string;
  title?: string;
  /** 600 unless given; never read from the video. */
  durationSec?: number;
  /** Bytes, or the path of a file. */
  video?: Uint8Array | string;
  summaryHtml?: string;
  captions?: Cue[];
  /** Made-up questions have three options, of which the first is right. */
  questions?: Some<Partial<PreparedQuestion>>;
  essays?: Some<Partial<PreparedEssay>>;
}

interface DisciplineSpec {
  key?: string;
  title?: string;
  classes?: Some<ClassSpec>;
}

export interface CatalogueSpec {
  key?: string;
  title?: string;
  level?: Level;
  area?: string;
  description?: string;
}

export interface CourseSpec extends CatalogueSpec {
  disciplines?: Some<DisciplineSpec>;
  /** The classes of each discipline that names none. */
  classes?: Some<ClassSpec>;
  /** Defaults for every class. */
  everyClass?: ClassSpec;
}

const FILLER_VIDEO = Buffer.from(Array.from({ length: 4096 }, (_, index) => index % 251));

function listOf<Spec>(some: Some<Partial<Spec>> = 0): Partial<Spec>[] {
  return typeof some === 'number' ? Array.from({ length: some }, () => ({})) : some;
}

export function prepareListing(spec: CatalogueSpec): PreparedCourse {
  const { title = 'Computer Science', level = 'undergraduate', area = 'Computing' } = spec;
  const { key = `${level}/${area}/${title}`, description = '' } = spec;
  return { key, title, level, area, description };
}

export async function prepareCourse(dataDir: string, spec: CourseSpec): Promise<PreparedCourse> {
  const videos = new Map<Uint8Array | string, Promise<StoredVideo>>();
  function stored(video: Uint8Array | string = FILLER_VIDEO): Promise<StoredVideo> {
    if (!videos.has(video)) {
      videos.set(
        video,
        storeVideo(dataDir, typeof video === 'string' ? createReadStream(video) : [video]),
      );
    }
    return videos.get(video)!;
  }

  async function prepareClass(own: ClassSpec, number: number, label: string) {
    const item = { ...spec.everyClass, ...own };
    const title = item.title ?? `Class ${label}`;
    return {
      key: item.key ?? `class-${number}`,
      title,
      durationSec: item.durationSec ?? 600,
      video: await stored(item.video),
      summaryHtml: item.summaryHtml ?? `<p>Summary of class ${label}.</p>`,
      captions: item.captions ?? [],
      questions: listOf(item.questions).map((question, index) => ({
        key: `question-${index + 1}`,
        stem: `Question ${index + 1} of ${title}?`,
        options: ['Option A', 'Option B', 'Option C'],
        correctIndex: 0,
        explanation: `Explanation ${index + 1} of ${title}.`,
        ...question,
      })),
      essays: listOf(item.essays).map((essay, index) => ({
        key: `essay-${index + 1}`,
        prompt: `Essay ${index + 1} of ${title}.`,
        ...essay,
      })),
    };
  }

  const disciplines = listOf(spec.disciplines ?? 1).map(async (discipline, at) => ({
    key: discipline.key ?? `discipline-${at + 1}`,
    title: discipline.title ?? `Discipline ${at + 1}`,
    classes: await Promise.all(
      listOf(discipline.classes ?? spec.classes ?? 3).map((item, index) =>
        prepareClass(item, index + 1, `${at + 1}.${index + 1}`),
      ),
    ),
  }));
  return {
    ...prepareListing({ ...spec, key: spec.key ?? 'course' }),
    disciplines: await Promise.all(disciplines),
  };
}
