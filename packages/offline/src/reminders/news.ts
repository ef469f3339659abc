import type { CourseOutline, EssaySubmission } from '@lectern/domain';
import type { NoticeText } from '@lectern/domain/reminders';
import type { Core } from '../core';
import { Collection } from '../storage/collection';
import type { Batch } from '../storage/database';
import { feedbackText, newClassesText } from './wording';

/** The classes and reviewed essays that this phone has already seen in one course. */
interface Seen {
  courseId: string;
  ids: string[];
}

const KEY = 'seen';

/** Finds what a sync brought that is worth a notification. */
export class News {
  private readonly stored: Collection<Seen>;
  private checked?: { outline: CourseOutline; reviewed: number };

  constructor(private readonly core: Pick<Core, 'course' | 'database'>) {
    this.stored = new Collection(core.database, 'reminder-news');
  }

  /** Calls `announce` once for each piece of news, in the commit that marks it as seen. */
  async check(
    essays: readonly EssaySubmission[],
    announce: (batch: Batch, text: NoticeText) => void,
  ): Promise<void> {
    const { course, database } = this.core;
    const { outline, classes } = course;
    const reviewed = essays.filter(({ status }) => status === 'reviewed');
    if (!outline) return;
    if (outline === this.checked?.outline && reviewed.length === this.checked.reviewed) return;

    const before = await this.stored.read(KEY);
    // At the first sight of a course, everything in it is old.
    const firstSight = before?.courseId !== outline.id;
    const seen = new Set(firstSight ? [] : before.ids);
    const newClasses = classes.filter(({ id }) => !seen.has(id));
    const newFeedback = reviewed.filter(({ id }) => !seen.has(id));
    const newIds = [...newClasses, ...newFeedback].map(({ id }) => id);

    await database.commit((batch) => {
      batch.afterCommit(() => (this.checked = { outline, reviewed: reviewed.length }));
      if (!firstSight && newIds.length === 0) return;
      this.stored.put(batch, KEY, { courseId: outline.id, ids: [...seen, ...newIds] });
      if (firstSight) return;
      const [first] = newClasses;
      if (first) announce(batch, newClassesText(first, newClasses.length));
      for (const essay of newFeedback) {
        announce(batch, feedbackText(essay, course.classById(essay.classId)?.title));
      }
    });
  }
}
