import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  isDue,
  isQuiet,
  isQuietTime,
  replan,
  snoozed,
  studySessionAfter,
  timeOfDayAt,
  type Notice,
  type PlanInputs,
} from '.';
import { DAY, defaultPrefs, HOUR, MINUTE, type NotificationPrefs } from '..';
import { localDayOf } from '../schedule';

const daily = {
  kind: 'studyReminders',
  title: 'Time to study',
  body: 'Heaps',
  classId: 'heaps',
  className: 'Heaps',
  exerciseId: null,
} as const;
const text = { ...daily, id: 'snoozed' };

const local = (time: string) => new Date(time).getTime();
const open = (notices: Notice[]) => notices.filter(({ state }) => state !== 'closed');

function inputs(
  now: string | number,
  prefs: Partial<NotificationPrefs> = {},
  more: Partial<PlanInputs> = {},
): PlanInputs {
  return {
    now: new Date(now).getTime(),
    prefs: { ...defaultPrefs('student'), ...prefs },
    lateByMs: 0,
    watchedAt: null,
    daily,
    ...more,
  };
}

beforeEach(() => void vi.stubEnv('TZ', 'America/New_York'));
afterEach(() => void vi.unstubAllEnvs());

describe('the daily plan', () => {
  test('holds 14 reminders, none of them overdue', () => {
    const plan = replan([], inputs('2027-02-01T20:00'));
    expect(plan).toHaveLength(14);
    expect(plan[0]?.at).toBe(local('2027-02-02T19:00'));
    expect(plan.at(-1)?.at).toBe(local('2027-02-15T19:00'));
  });

  test.each([
    ['America/New_York', '2027-03-10T09:00', 23],
    ['America/New_York', '2027-11-01T09:00', 25],
    ['Australia/Lord_Howe', '2027-03-30T09:00', 24.5],
  ])(
    'keeps the wall-clock time, once a day, over the clock change in %s after %s',
    (zone, now, hours) => {
      vi.stubEnv('TZ', zone);
      const times = replan([], inputs(now, { reminderTime: '21:00' })).map(({ at }) => at);
      expect(times.map(timeOfDayAt)).toEqual(Array(14).fill('21:00'));
      expect(new Set(times.map(localDayOf)).size).toBe(14);
      expect(times.slice(1).map((at, index) => (at - times[index]!) / HOUR)).toContain(hours);
    },
  );

  test('a reminder in quiet hours waits for their end, and watching after it keeps the next', () => {
    const prefs = { reminderTime: '23:00' };
    const plan = replan([], inputs('2027-02-02T01:00', prefs));
    expect(plan[0]?.at).toBe(local('2027-02-02T07:00'));
    const watchedAt = local('2027-02-02T08:00');
    const later = replan(plan, inputs(watchedAt, prefs, { watchedAt }));
    expect(open(later)[0]?.at).toBe(local('2027-02-03T07:00'));
  });

  test('flying west does not repeat a reminder, but choosing a later time does', () => {
    const plan = replan([], inputs('2027-02-01T09:00'));
    const now = local('2027-02-01T19:30');
    const next = (prefs = {}) => replan(plan, inputs(now, prefs)).find(({ at }) => at > now)?.at;
    expect(next({ reminderTime: '20:00' })).toBe(local('2027-02-01T20:00'));
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(next()).toBe(local('2027-02-02T19:00'));
  });

  test('switching reminders off, or having no class left, closes the due ones too', () => {
    const plan = replan([], inputs('2027-02-01T09:00'));
    const now = local('2027-02-02T20:00');
    expect(replan(plan, inputs(now)).filter((notice) => isDue(notice, now))).toHaveLength(2);
    expect(open(replan(plan, inputs(now, { studyReminders: false })))).toEqual([]);
    expect(open(replan(plan, inputs(now, {}, { daily: null })))).toEqual([]);
  });
});

describe('quiet hours', () => {
  test.each([
    ['22:00', '07:00', ['22:00', '00:00', '06:59'], ['07:00', '21:59']],
    ['13:00', '15:00', ['13:00', '14:59'], ['15:00', '12:59', '00:00']],
    ['08:00', '08:00', [], ['08:00', '07:59']],
  ])('from %s until %s', (quietStart, quietEnd, quiet, loud) => {
    const times = [...quiet, ...loud];
    expect(times.filter((time) => isQuietTime(time, { quietStart, quietEnd }))).toEqual(quiet);
  });

  test('a snooze takes an hour, waits for their end, and follows when they change', () => {
    expect(snoozed(text, inputs('2027-02-01T19:05')).at).toBe(local('2027-02-01T20:05'));
    const waiting = snoozed(text, inputs('2027-02-01T21:30'));
    expect(waiting.at).toBe(local('2027-02-02T07:00'));
    const [freed] = replan([waiting], inputs('2027-02-01T23:00', { quietStart: '23:30' }));
    expect(freed).toMatchObject({ at: local('2027-02-01T23:00'), state: 'unsent' });
  });

  test('a snooze and the daily reminder that wait for the same end show as one', () => {
    const now = inputs('2027-02-01T21:30', { reminderTime: '23:00' });
    const plan = replan([snoozed(text, now)], now);
    expect(plan.filter(({ at }) => at === local('2027-02-02T07:00'))).toHaveLength(1);
  });

  test('their end is found inside the hour that a clock change repeats', () => {
    const now = inputs('2027-11-07T01:10-04:00', { quietEnd: '01:30' });
    expect(snoozed(text, now).at).toBe(Date.parse('2027-11-07T01:30-05:00'));
  });

  test('a system that may be late gets a margin before them', () => {
    const first = (reminderTime: string) =>
      timeOfDayAt(
        replan([], inputs('2027-02-01T09:00', { reminderTime }, { lateByMs: 15 * MINUTE }))[0]!.at,
      );
    expect(['21:30', '21:45', '21:55'].map(first)).toEqual(['21:30', '21:45', '21:45']);
  });

  test('nothing is ever planned inside them, and planning again changes nothing', async () => {
    const time = fc
      .nat(24 * 60 - 1)
      .map((minutes) => timeOfDayAt(local('2027-01-01T00:00') + minutes * MINUTE));
    const prefs = fc.record({ reminderTime: time, quietStart: time, quietEnd: time });
    const now = fc.nat(365 * DAY).map((ms) => local('2027-01-01T00:00') + ms);
    await fc.assert(
      fc.property(now, prefs, fc.constantFrom(0, 15 * MINUTE), (at, chosen, lateByMs) => {
        const given = inputs(at, chosen, { lateByMs });
        const plan = replan([snoozed(text, given)], given);
        expect(plan.filter((notice) => notice.at <= at || isQuiet(notice.at, chosen))).toEqual([]);
        expect(replan(plan, given)).toEqual(plan);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

test('only watching after a snooze answers it', () => {
  const again = snoozed(text, inputs('2027-02-01T19:05'));
  const stateAfter = (watched: string) =>
    replan([again], inputs('2027-02-01T19:30', {}, { watchedAt: local(watched) }))[0]?.state;
  expect(stateAfter('2027-02-01T10:00')).toBe('open');
  expect(stateAfter('2027-02-01T19:20')).toBe('closed');
});

test("a study session is one hour at the next day's reminder time, even over a clock change", () => {
  expect(studySessionAfter(local('2027-03-13T23:50'), '19:00')).toEqual({
    start: local('2027-03-14T19:00'),
    end: local('2027-03-14T20:00'),
  });
});
