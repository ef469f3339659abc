import { z } from 'zod';
import {
  catalogueCourseSchema,
  classContentSchema,
  courseOutlineSchema,
  questionSchema,
  videoLinkSchema,
} from './content';
import { emailSchema, idSchema, newPasswordSchema, sentTimeSchema, timeSchema } from './fields';
import {
  answerSchema,
  changesSchema,
  essaySchema,
  prefsSchema,
  progressSchema,
  reviewItemSchema,
  reviewKindSchema,
  studentSchema,
} from './records';
import {
  answerWriteSchema,
  credentialsSchema,
  essayWriteSchema,
  photoKeySchema,
  prefsWriteSchema,
  progressWriteSchema,
  reviewWriteSchema,
} from './writes';

export interface Route {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  /** Under `/api`. */
  path: string;
  summary: string;
  /** Needs no token. */
  open?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The name of the multipart field that holds a file. */
  upload?: string;
  /** Left out where the answer is a file. */
  answer?: z.ZodType;
}

const byId = z.object({ id: idSchema });
const byReviewItem = z.object({ kind: reviewKindSchema, refId: idSchema });
const done = z.object({ ok: z.literal(true) });

/** The whole API. The server, the phone's client and the OpenAPI document are made from it. */
export const routes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can reach its database',
    open: true,
    answer: done,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    open: true,
    body: credentialsSchema,
    answer: z.object({ token: z.string(), student: studentSchema }),
  },
  forgotPassword: {
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Send a password reset link, if the address is known',
    open: true,
    body: z.object({ email: emailSchema }),
    answer: done,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a password with the token from a reset link',
    open: true,
    body: z.object({ token: z.string().min(1).max(200), password: newPasswordSchema }),
    answer: done,
  },
  logout: { method: 'POST', path: '/auth/logout', summary: 'Revoke the token', answer: done },
  catalogue: {
    method: 'GET',
    path: '/courses',
    summary: 'Every course, with an ETag',
    answer: z.object({ courses: z.array(catalogueCourseSchema) }),
  },
  course: {
    method: 'GET',
    path: '/courses/:id',
    summary: "A course's outline, with an ETag",
    params: byId,
    answer: courseOutlineSchema,
  },
  classContent: {
    method: 'GET',
    path: '/classes/:id',
    summary: 'A class with its summary, captions and exercises',
    params: byId,
    answer: classContentSchema,
  },
  videoLink: {
    method: 'GET',
    path: '/classes/:id/video',
    summary: "A signed address of the class's video",
    params: byId,
    answer: videoLinkSchema,
  },
  changes: {
    method: 'GET',
    path: '/sync',
    summary: "The student's records changed since a cursor",
    query: z.object({ since: z.string().max(40).optional() }),
    answer: changesSchema,
  },
  saveProgress: {
    method: 'PUT',
    path: '/progress/:classId',
    summary: 'Merge a position and played ranges',
    params: z.object({ classId: idSchema }),
    body: progressWriteSchema,
    answer: progressSchema,
  },
  saveAnswer: {
    method: 'PUT',
    path: '/answers/:id',
    summary: 'Record and grade an answer',
    params: byId,
    body: answerWriteSchema,
    answer: answerSchema,
  },
  reviewQuestions: {
    method: 'GET',
    path: '/review-items/questions',
    summary: 'The questions on the review list, less those withdrawn',
    answer: z.object({ questions: z.array(questionSchema) }),
  },
  saveReviewItem: {
    method: 'PUT',
    path: '/review-items/:kind/:refId',
    summary: 'Add, review, annotate or restore an item',
    params: byReviewItem,
    body: reviewWriteSchema,
    answer: reviewItemSchema,
  },
  removeReviewItem: {
    method: 'DELETE',
    path: '/review-items/:kind/:refId',
    summary: 'Take an item off the list',
    params: byReviewItem,
    query: z.object({ removedAt: sentTimeSchema.optional() }),
    answer: reviewItemSchema,
  },
  saveEssay: {
    method: 'PUT',
    path: '/essays/:id',
    summary: "Save an essay's draft",
    params: byId,
    body: essayWriteSchema,
    answer: essaySchema,
  },
  addEssayPhoto: {
    method: 'POST',
    path: '/essays/:id/photos',
    summary: 'Attach a photo to a draft; its key is the SHA-256 of the bytes sent',
    params: byId,
    upload: 'photo',
    answer: essaySchema,
  },
  essayPhoto: {
    method: 'GET',
    path: '/essays/:id/photos/:key',
    summary: "One of the student's own photos",
    params: byId.extend({ key: photoKeySchema }),
  },
  submitEssay: {
    method: 'POST',
    path: '/essays/:id/submit',
    summary: 'Submit a draft, which makes it read-only',
    params: byId,
    answer: essaySchema,
  },
  savePrefs: {
    method: 'PUT',
    path: '/prefs',
    summary: 'Change notification preferences',
    body: prefsWriteSchema,
    answer: prefsSchema,
  },
  requestDeletion: {
    method: 'POST',
    path: '/me/deletion-request',
    summary: "Ask the college to delete the student's data",
    answer: z.object({ requestedAt: timeSchema }),
  },
} as const satisfies Record<string, Route>;

export type RouteName = keyof typeof routes;

/** The `params`, `query` and `body` that a route takes. */
export type RouteInput<Name extends RouteName> = {
  -readonly [Part in keyof (typeof routes)[Name] & ('params' | 'query' | 'body')]: z.infer<
    (typeof routes)[Name][Part]
  >;
};

export type RouteAnswer<Name extends RouteName> = (typeof routes)[Name] extends {
  answer: infer Schema;
}
  ? z.infer<Schema>
  : never;
