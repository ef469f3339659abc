import type { EssaySubmission, Level, ReviewKind } from '@lectern/domain';

export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

type Json = string;

/** A row that a student owns and syncs. */
interface Synced {
  studentId: string;
  /** The student's change counter when the row last changed. */
  changeNo: number;
}

/** Times are ISO text, as in the API; columns that end in `Ms` hold epoch milliseconds. */
export interface Tables {
  college: { id: 1; signingSecret: string; contentVersion: string };
  courses: {
    id: string;
    key: string;
    title: string;
    level: Level;
    area: string;
    description: string;
  };
  disciplines: { id: string; courseId: string; title: string; order: number; hidden: Flag };
  classes: {
    id: string;
    courseId: string;
    disciplineId: string;
    key: string;
    title: string;
    order: number;
    durationSec: number;
    videoKey: string;
    videoSizeBytes: number;
    questionCount: number;
    essayCount: number;
    /** A hash of all that a student downloads. */
    fingerprint: string;
    updatedAt: string;
    hidden: Flag;
  };
  classTexts: { classId: string; summaryHtml: string; captions: Json };
  questions: {
    id: string;
    classId: string;
    order: number;
    stem: string;
    options: Json;
    correctIndex: number;
    explanation: string;
    hidden: Flag;
  };
  exercises: { id: string; classId: string; order: number; prompt: string; hidden: Flag };
  /** What each published source file became, so that none is converted twice. */
  videoSources: {
    sourceSha256: string;
    videoSha256: string;
    sizeBytes: number;
    durationSec: number;
  };
  students: {
    id: string;
    email: string;
    name: string;
    courseId: string;
    enrolled: Flag;
    passwordHash: string | null;
    /** The student set the password, so a roster no longer does. */
    passwordChosen: Flag;
    createdAt: string;
    deletionRequestedAt: string | null;
    changeNo: number;
  };
  sessions: { tokenHash: string; studentId: string; expiresMs: number };
  resetLinks: { tokenHash: string; studentId: string; expiresMs: number };
  rateLimits: { keyHash: string; hits: number; expiresMs: number };
  progress: Synced & {
    classId: string;
    positionSec: number;
    maxWatchedSec: number;
    playedRanges: Json;
    completed: Flag;
    updatedAt: string;
    clamped: Json;
  };
  answers: Synced & {
    id: string;
    questionId: string;
    chosenIndex: number;
    correct: Flag;
    answeredAt: string;
  };
  reviewItems: Synced & {
    id: string;
    kind: ReviewKind;
    refId: string;
    classId: string;
    positionSec: number;
    addedAt: string;
    listedAt: string;
    removedAt: string | null;
    reviewedAt: string | null;
    reviews: Json;
    note: string;
    notedAt: string | null;
    clamped: Json;
  };
  essays: Synced & {
    id: string;
    exerciseId: string;
    classId: string;
    text: string;
    photoKeys: Json;
    status: EssaySubmission['status'];
    feedback: string | null;
    submittedAt: string | null;
  };
  prefs: Synced & {
    studyReminders: Flag;
    newContent: Flag;
    feedback: Flag;
    reminderTime: string;
    quietStart: string;
    quietEnd: string;
    deviceToken: string | null;
  };
}

export type SyncedTable = 'progress' | 'answers' | 'reviewItems' | 'essays' | 'prefs';

/** The primary key of each table that is written by upsert. */
export const primaryKeys = {
  courses: ['id'],
  disciplines: ['id'],
  classes: ['id'],
  classTexts: ['classId'],
  questions: ['id'],
  exercises: ['id'],
  videoSources: ['sourceSha256'],
  rateLimits: ['keyHash'],
  progress: ['studentId', 'classId'],
  answers: ['studentId', 'id'],
  reviewItems: ['studentId', 'kind', 'refId'],
  essays: ['studentId', 'exerciseId'],
  prefs: ['studentId'],
} satisfies { [Table in keyof Tables]?: (keyof Tables[Table])[] };

export type UpsertTable = keyof typeof primaryKeys;
