import { randomBytes, randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import type { Dialect } from '../store';

const ID = 'varchar(36) not null';
const HASH = 'varchar(64) not null';
const WORD = 'varchar(16) not null';
const TIME = 'varchar(24) not null';
const OPTIONAL_TIME = 'varchar(24)';
const TEXT = 'longtext not null';
const INT = 'integer not null';
const BIG = 'bigint not null';

interface Table {
  columns: Record<string, string>;
  key: string[];
  /** Columns that hold the id of a row in another table. */
  parents?: Record<string, string>;
  unique?: string;
  indexes?: string[][];
}

const token: Table = {
  columns: { tokenHash: HASH, studentId: ID, expiresMs: BIG },
  key: ['tokenHash'],
  parents: { studentId: 'students' },
  indexes: [['studentId'], ['expiresMs']],
};

/** A student's rows lie together, so a sync reads one stretch of the primary key. */
function owned(key: string[], columns: Table['columns'], more: Partial<Table> = {}): Table {
  return {
    columns: { studentId: ID, ...columns, changeNo: BIG },
    key: ['studentId', ...key],
    parents: { studentId: 'students' },
    ...more,
  };
}

const tables: Record<string, Table> = {
  college: { columns: { id: INT, signingSecret: HASH, contentVersion: ID }, key: ['id'] },
  courses: {
    columns: { id: ID, key: TEXT, title: TEXT, level: WORD, area: TEXT, description: TEXT },
    key: ['id'],
  },
  disciplines: {
    columns: { id: ID, courseId: ID, title: TEXT, order: INT, hidden: INT },
    key: ['id'],
    parents: { courseId: 'courses' },
    indexes: [['courseId']],
  },
  classes: {
    columns: {
      id: ID,
      courseId: ID,
      disciplineId: ID,
      key: TEXT,
      title: TEXT,
      order: INT,
      durationSec: INT,
      videoKey: HASH,
      videoSizeBytes: BIG,
      questionCount: INT,
      essayCount: INT,
      fingerprint: HASH,
      updatedAt: TIME,
      hidden: INT,
    },
    key: ['id'],
    parents: { courseId: 'courses', disciplineId: 'disciplines' },
    indexes: [['courseId']],
  },
  classTexts: {
    columns: { classId: ID, summaryHtml: TEXT, captions: TEXT },
    key: ['classId'],
    parents: { classId: 'classes' },
  },
  questions: {
    columns: {
      id: ID,
      classId: ID,
      order: INT,
      stem: TEXT,
      options: TEXT,
      correctIndex: INT,
      explanation: TEXT,
      hidden: INT,
    },
    key: ['id'],
    parents: { classId: 'classes' },
    indexes: [['classId']],
  },
  exercises: {
    columns: { id: ID, classId: ID, order: INT, prompt: TEXT, hidden: INT },
    key: ['id'],
    parents: { classId: 'classes' },
    indexes: [['classId']],
  },
  videoSources: {
    columns: { sourceSha256: HASH, videoSha256: HASH, sizeBytes: BIG, durationSec: INT },
    key: ['sourceSha256'],
  },
  students: {
    columns: {
      id: ID,
      email: 'varchar(254) not null',
      name: TEXT,
      courseId: ID,
      enrolled: INT,
      passwordHash: 'varchar(255)',
      passwordChosen: INT,
      createdAt: TIME,
      deletionRequestedAt: OPTIONAL_TIME,
      changeNo: BIG,
    },
    key: ['id'],
    parents: { courseId: 'courses' },
    unique: 'email',
  },
  sessions: token,
  resetLinks: token,
  rateLimits: {
    columns: { keyHash: HASH, hits: INT, expiresMs: BIG },
    key: ['keyHash'],
    indexes: [['expiresMs']],
  },
  progress: owned(['classId'], {
    classId: ID,
    positionSec: INT,
    maxWatchedSec: INT,
    playedRanges: TEXT,
    completed: INT,
    updatedAt: TIME,
    clamped: TEXT,
  }),
  answers: owned(['id'], {
    id: ID,
    questionId: ID,
    chosenIndex: INT,
    correct: INT,
    answeredAt: TIME,
  }),
  reviewItems: owned(['kind', 'refId'], {
    id: ID,
    kind: WORD,
    refId: ID,
    classId: ID,
    positionSec: INT,
    addedAt: TIME,
    listedAt: TIME,
    removedAt: OPTIONAL_TIME,
    reviewedAt: OPTIONAL_TIME,
    reviews: TEXT,
    note: TEXT,
    notedAt: OPTIONAL_TIME,
    clamped: TEXT,
  }),
  essays: owned(
    ['exerciseId'],
    {
      id: ID,
      exerciseId: ID,
      classId: ID,
      text: TEXT,
      photoKeys: TEXT,
      status: WORD,
      feedback: 'longtext',
      submittedAt: OPTIONAL_TIME,
    },
    { unique: 'id', indexes: [['status', 'submittedAt']] },
  ),
  prefs: owned([], {
    studyReminders: INT,
    newContent: INT,
    feedback: INT,
    reminderTime: WORD,
    quietStart: WORD,
    quietEnd: WORD,
    deviceToken: 'text',
  }),
};

export async function createFirstTables(db: Kysely<unknown>, dialect: Dialect): Promise<void> {
  // MySQL's default collation would make 'ABC' equal 'abc', and 'é' equal 'e'.
  const mysqlOptions = sql`engine InnoDB character set utf8mb4 collate utf8mb4_0900_bin`;
  const names = (columns: string[]) => sql.join(columns.map((column) => sql.id(column)));

  for (const [name, { columns, key, parents = {}, unique, indexes = [] }] of Object.entries(
    tables,
  )) {
    const parts = [
      ...Object.entries(columns).map(([column, type]) => sql`${sql.id(column)} ${sql.raw(type)}`),
      sql`primary key (${names(key)})`,
      ...(unique ? [sql`unique (${sql.id(unique)})`] : []),
      ...Object.entries(parents).map(
        ([column, parent]) =>
          sql`foreign key (${sql.id(column)}) references ${sql.id(parent)} (id) on delete cascade`,
      ),
    ];
    const sqliteOptions = key[0] === 'studentId' ? sql`without rowid` : sql``;
    const options = dialect === 'mysql' ? mysqlOptions : sqliteOptions;
    await sql`create table ${sql.id(name)} (${sql.join(parts)}) ${options}`.execute(db);
    for (const index of indexes) {
      await db.schema
        .createIndex([name, ...index].join('_'))
        .on(name)
        .columns(index)
        .execute();
    }
  }

  const secret = randomBytes(32).toString('hex');
  await sql`insert into college values (1, ${secret}, ${randomUUID()})`.execute(db);
}
