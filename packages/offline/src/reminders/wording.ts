import type { ClassOutline, EssaySubmission } from '@lectern/domain';
import type { NoticeText } from '@lectern/domain/reminders';

const about = ({ id, title }: ClassOutline) => ({
  classId: id,
  className: title,
  exerciseId: null,
});

export function studyText(target: ClassOutline): Omit<NoticeText, 'id'> {
  return {
    ...about(target),
    kind: 'studyReminders',
    title: 'Time to study',
    body: `Your next class is ${target.title}`,
  };
}

export function newClassesText(first: ClassOutline, count: number): NoticeText {
  return {
    ...about(first),
    id: `class-${first.id}`,
    kind: 'newContent',
    title: count === 1 ? 'New class' : `${count} new classes`,
    body: count === 1 ? first.title : `${first.title} and ${count - 1} more`,
  };
}

export function feedbackText(essay: EssaySubmission, className = 'a class'): NoticeText {
  return {
    id: `feedback-${essay.id}`,
    kind: 'feedback',
    title: 'Your essay has feedback',
    body: `Read what your teacher wrote about your essay for ${className}`,
    classId: essay.classId,
    className,
    exerciseId: essay.exerciseId,
  };
}
