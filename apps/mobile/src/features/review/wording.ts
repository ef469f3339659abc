import { type LocalDay, startOfLocalDay } from '@lectern/domain/schedule';
import type { Engine } from '@lectern/offline';
import type { ReviewEntry } from '@lectern/offline/review';
import { ENROLMENT_ENDED } from '@/features/enrolment';
import { type Preview, previewOf } from '@/features/quiz';
import { formatClock, formatDay, plural } from '@/ui';

/** `today`, `tomorrow`, `yesterday` or `on 5 Feb`. */
export function describeDay(day: LocalDay, today: LocalDay): string {
  const name = formatDay(startOfLocalDay(day), startOfLocalDay(today));
  return Math.abs(day - today) > 1 ? `on ${name}` : name;
}

export function describeDue(dueDay: LocalDay, today: LocalDay): string {
  if (dueDay < today - 1) return `Due ${today - dueDay} days ago`;
  return `${dueDay > today ? 'Back' : 'Due'} ${describeDay(dueDay, today)}`;
}

/** `4 questions and 1 class`. */
export function describeMix(entries: readonly ReviewEntry[]): string {
  const classes = entries.filter(({ item }) => item.kind === 'class').length;
  const questions = entries.length - classes;
  const parts = [questions && plural(questions, 'question'), classes && plural(classes, 'class')];
  return parts.filter(Boolean).join(' and ');
}

/** `Next: 3 questions tomorrow`, or null when nothing lies ahead. Takes them longest due first. */
export function describeUpcoming(entries: readonly ReviewEntry[], today: LocalDay): string | null {
  const ahead = entries.filter(({ dueDay, scheduled }) => scheduled && dueDay > today);
  const day = ahead[0]?.dueDay;
  if (day === undefined) return null;
  const first = ahead.filter(({ dueDay }) => dueDay === day);
  return `Next: ${describeMix(first)} ${describeDay(day, today)}`;
}

export function describeMisses(count: number): string | undefined {
  if (count === 0) return undefined;
  return `Missed ${['once', 'twice'][count - 1] ?? `${count} times`}`;
}

export function describeStart(positionSec: number): string {
  return positionSec > 0 ? `From ${formatClock(positionSec)}` : 'From the start';
}

export function previewOfEntry({ item, subject }: ReviewEntry): Preview {
  if ('question' in subject && subject.question) return previewOf(subject.question.stem);
  const className = subject.outline?.title;
  if (item.kind === 'class') return { title: className ?? 'A class', code: '' };
  return { title: className ? `A question from ${className}` : 'A question', code: '' };
}

export interface Obstacle {
  /** For a row. */
  short: string;
  title: string;
  message: string;
}

/** Why an entry cannot be opened, and what to do about it. Null if it can. */
export function describeObstacle(review: Engine['review'], entry: ReviewEntry): Obstacle | null {
  const { kind } = entry.item;
  switch (review.obstacleTo(entry)) {
    case 'withdrawn':
      return {
        short: 'Withdrawn',
        title: `This ${kind} was withdrawn`,
        message: 'It is no longer part of your course. You can remove it from your list.',
      };
    case 'enrolment-ended':
      return {
        short: 'For enrolled students',
        title: ENROLMENT_ENDED,
        message: `This ${kind} isn't on this phone. Contact your college to enrol again.`,
      };
    case 'not-fetched':
      return {
        short: 'Not on this phone yet',
        title: `This ${kind} isn't on this phone yet`,
        message:
          'It was added on another device, and arrives with the next sync. It stays on your list.',
      };
    case 'offline':
      return {
        short: "Can't play offline",
        title: "This class can't play offline",
        message:
          'Connect to watch it, or to download it for next time. Its due date stays as it is.',
      };
    case null:
      return null;
  }
}
