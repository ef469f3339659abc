import { randomUUID } from 'node:crypto';
import type { RouteName } from '@lectern/domain';
import { ok, photoForm, png, type collegeForFile } from './fixture';

type Request = [method: string, path: string, body?: unknown];

/** A student with one record of each kind, and a good request of theirs to every route. */
export async function studentWithRequests({
  enter,
  clock,
}: Awaited<ReturnType<typeof collegeForFile>>) {
  const owner = await enter();
  const { api, student, course, lesson } = owner;
  const { email, password } = student;
  const essayPath = `/essays/${randomUUID()}`;
  const draft = { exerciseId: lesson.exercises[0].id, text: 'The private thoughts of the owner.' };
  const answer = { questionId: lesson.questions[0].id, chosenIndex: 0, answeredAt: clock.at() };
  const progress = { positionSec: 30, playedRanges: [[0, 30]], updatedAt: clock.at() };
  const item = {
    addedAt: clock.at(),
    positionSec: 5,
    note: { text: 'A private note', at: clock.at() },
    reviews: [{ id: randomUUID(), at: clock.at(), recalled: true }],
  };
  const itemPath = `/review-items/question/${lesson.questions[0].id}`;

  await ok(api('PUT', essayPath, draft));
  const { photoKeys } = await ok(api('POST', `${essayPath}/photos`, photoForm(png(4))));

  const requests = {
    health: ['GET', '/health'],
    login: ['POST', '/auth/login', { email, password }],
    forgotPassword: ['POST', '/auth/forgot', { email: 'stranger@college.test' }],
    resetPassword: ['POST', '/auth/reset', { token: 'guessed', password: 'a new password' }],
    logout: ['POST', '/auth/logout'],
    catalogue: ['GET', '/courses'],
    course: ['GET', `/courses/${course.id}`],
    classContent: ['GET', `/classes/${lesson.id}`],
    videoLink: ['GET', `/classes/${lesson.id}/video`],
    changes: ['GET', '/sync'],
    saveProgress: ['PUT', `/progress/${lesson.id}`, progress],
    saveAnswer: ['PUT', `/answers/${randomUUID()}`, answer],
    reviewQuestions: ['GET', '/review-items/questions'],
    saveReviewItem: ['PUT', itemPath, item],
    removeReviewItem: ['DELETE', itemPath],
    saveEssay: ['PUT', essayPath, { ...draft, photoKeys }],
    addEssayPhoto: ['POST', `${essayPath}/photos`, photoForm(png(5))],
    essayPhoto: ['GET', `${essayPath}/photos/${photoKeys[0]}`],
    submitEssay: ['POST', `${essayPath}/submit`],
    savePrefs: ['PUT', '/prefs', { feedback: false, reminderTime: '08:30', deviceToken: 'device' }],
    requestDeletion: ['POST', '/me/deletion-request'],
  } satisfies Record<RouteName, Request> as Record<RouteName, Request>;

  for (const name of ['saveProgress', 'saveAnswer', 'saveReviewItem', 'savePrefs'] as const) {
    await ok(api(...requests[name]));
  }
  return { ...owner, requests };
}
