import { DAY, HOUR, MINUTE } from '@lectern/domain';
import { autorun } from 'mobx';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { groupByDiscipline, reviewFilters } from '../src/review';
import { dueIn, meet, openReviewCampus } from './review-support';

afterEach(() => vi.unstubAllEnvs());

describe('on one phone', () => {
  test('a class or question is added only once, also by a double tap', async () => {
    const { phone, content, ids, onServer } = await openReviewCampus();
    const { review } = phone.engine;
    const twice = <Result>(add: () => Promise<Result>) => Promise.all([add(), add()]);
    expect(await twice(() => review.addQuestions(content, ids.slice(0, 2)))).toEqual([2, 0]);
    expect(await twice(() => review.addClass(content.id, 200.7))).toEqual([true, false]);
    expect(await review.addQuestions(content, ids)).toBe(1);
    expect(review.dueCount).toBe(4);

    await phone.sync();
    const { reviewItems } = await onServer();
    expect(reviewItems).toHaveLength(4);
    expect(reviewItems.find(({ kind }) => kind === 'class').positionSec).toBe(200);
  });

  test('a question can be asked offline after a kill, though its class was never downloaded', async () => {
    const { phone, content, ids, classRef, questionRefs } = await openReviewCampus();
    phone.link.setNetwork('none');
    await phone.engine.review.addQuestions(content, [ids[0]]);
    await phone.engine.review.addClass(content.id, 0);
    await phone.launch();
    const { review } = phone.engine;
    await expect.poll(() => review.ready).toBe(true);

    const [question, lesson] = [review.entryOf(questionRefs[0])!, review.entryOf(classRef)!];
    expect(question.subject).toMatchObject({ kind: 'question', question: content.questions[0] });
    expect([review.canOpen(question), review.canOpen(lesson), lesson.due]).toEqual([
      true,
      false,
      true,
    ]);
  });

  test("questions added together keep the teacher's order after a sync and a launch", async () => {
    const campus = await openReviewCampus({ classes: 1, everyClass: { questions: 8 } });
    const { phone, content, ids } = campus;
    await phone.engine.review.addQuestions(content, ids);
    await phone.sync();
    await phone.launch();
    expect(phone.engine.review.entries.map(({ item }) => item.refId)).toEqual(ids);
  });

  test('a downloaded class opens offline', async () => {
    const { phone, content, classRef } = await openReviewCampus();
    const { downloads, review } = phone.engine;
    await downloads.request([content.id]);
    await downloads.settled();
    phone.link.setNetwork('none');
    await review.addClass(content.id, 0);
    expect(review.canOpen(review.entryOf(classRef)!)).toBe(true);
  });

  test('answering a listed question reviews it; answering another adds nothing', async () => {
    const { phone, content, ids, questionRefs } = await openReviewCampus();
    const { review, answers } = phone.engine;
    await review.addQuestions(content, ids.slice(0, 2));
    for (const [index, question] of content.questions.entries())
      await answers.submit(question, index);
    expect([dueIn(phone, questionRefs[0]), dueIn(phone, questionRefs[1])]).toEqual([2, 1]);
    expect(review.items).toHaveLength(2);
    expect(review.dueCount).toBe(0);
  });

  test('a kill at any point of an answer stores it with its review, or neither', async () => {
    const { phone, content, ids, questionRefs } = await openReviewCampus();
    phone.link.setNetwork('none');
    await phone.engine.review.addQuestions(content, ids);
    const stored = [];
    for (let calls = 1; calls <= 6; calls += 1) {
      await phone.sync();
      phone.life.callsLeft = calls;
      let settled = false;
      void phone.engine.answers.submit(content.questions[0], 0).then(() => (settled = true));
      await expect.poll(() => settled || !phone.life.alive, { interval: 1 }).toBe(true);
      await phone.launch();
      const { answers, review } = phone.engine;
      expect(review.entryOf(questionRefs[0])!.item.reviews).toHaveLength(answers.all.length);
      stored.push(answers.all.length);
    }
    expect(stored[0]).toBe(0);
    expect(stored.at(-1)).toBeGreaterThan(0);
  });

  test('on a full disk a change is rejected and not shown', async () => {
    const { phone, content, ids, questionRefs } = await openReviewCampus();
    const { review, answers } = phone.engine;
    await review.addQuestions(content, [ids[0]]);
    await phone.sync();
    phone.databases.full = true;
    await expect(answers.submit(content.questions[0], 0)).rejects.toThrow('full');
    await expect(review.remove(questionRefs[0])).rejects.toThrow('full');
    await expect(review.addQuestions(content, ids)).rejects.toThrow('full');
    expect([answers.all.length, review.items.length, review.dueCount]).toEqual([0, 1, 1]);
  });

  test('undo keeps the note and due day; adding again makes it due, with its history', async () => {
    const { phone, content, classRef, onServer } = await openReviewCampus();
    const { review } = phone.engine;
    await review.addClass(content.id, 60);
    await review.setNote(classRef, '  Watch the rotation ');
    await review.markReviewed(classRef);
    await review.remove(classRef);
    expect(review.entries).toEqual([]);

    await review.restore(classRef);
    expect(review.items).toMatchObject([{ note: 'Watch the rotation', positionSec: 60 }]);
    expect(dueIn(phone, classRef)).toBe(2);

    await review.remove(classRef);
    await review.addClass(content.id, 300);
    await phone.sync();
    expect(dueIn(phone, classRef)).toBe(0);
    expect((await onServer()).reviewItems).toMatchObject([
      { removedAt: null, positionSec: 300, reviews: [{ recalled: true }] },
    ]);
  });

  test('a note that is too long is refused with the limit', async () => {
    const { phone, content, classRef } = await openReviewCampus();
    await phone.engine.review.addClass(content.id, 0);
    await expect(phone.engine.review.setNote(classRef, 'x'.repeat(281))).rejects.toThrow('280');
    expect(phone.engine.review.items[0].note).toBe('');
  });

  test('the due count turns over at local midnight, offline and untouched', async () => {
    // The campus opens at 06:00 there.
    vi.stubEnv('TZ', 'America/Sao_Paulo');
    const { phone, content, ids, clock } = await openReviewCampus();
    const { review, answers } = phone.engine;
    phone.link.setNetwork('none');
    await review.addQuestions(content, [ids[0]]);
    const counts: number[] = [];
    onTestFinished(autorun(() => counts.push(review.dueCount)));
    await answers.submit(content.questions[0], 1);

    await clock.advance(18 * HOUR - MINUTE);
    expect(counts).toEqual([1, 0]);
    await clock.advance(MINUTE);
    expect(counts).toEqual([1, 0, 1]);
  });

  test('filters pick their entries, and groups follow the course', async () => {
    const { phone, content, ids, classes, questionRefs } = await openReviewCampus({
      disciplines: 2,
      classes: 1,
      everyClass: { questions: 3 },
    });
    const { review } = phone.engine;
    await review.addClass(classes[1].id, 0);
    await review.addQuestions(content, ids);
    await review.markReviewed(questionRefs[0]);

    const counts = Object.entries(reviewFilters).map(([name, filter]) => [
      name,
      review.entries.filter(filter).length,
    ]);
    expect(Object.fromEntries(counts)).toEqual({
      due: 3,
      all: 4,
      reviewed: 1,
      classes: 1,
      questions: 3,
    });
    const groups = groupByDiscipline(review.entries);
    expect(groups.map(({ discipline }) => discipline?.title)).toEqual([
      'Discipline 1',
      'Discipline 2',
    ]);
    expect(groups[0].entries.map(({ due }) => due)).toEqual([true, true, false]);
  });
});

describe('on two phones', () => {
  test('adding and reviewing the same item offline ends in one item with one history', async () => {
    const { phone: a, addPhone, content, ids, clock, questionRefs } = await openReviewCampus();
    const b = await addPhone();
    for (const { link } of [a, b]) link.setNetwork('none');
    for (const { engine } of [a, b]) await engine.review.addQuestions(content, [ids[0]]);
    await a.engine.answers.submit(content.questions[0], 0);
    await clock.advance(2 * DAY);
    await b.engine.answers.submit(content.questions[0], 0);
    await meet(b, a);

    expect(a.engine.review.entries).toEqual(b.engine.review.entries);
    expect(a.engine.review.items).toMatchObject([
      { reviews: [{ recalled: true }, { recalled: true }] },
    ]);
    expect(dueIn(a, questionRefs[0])).toBe(11);
  });

  test.each(['a', 'b'])(
    'a removal holds against a later review, when %s syncs first',
    async (first) => {
      const { phone: a, addPhone, content, classRef, clock } = await openReviewCampus();
      await a.engine.review.addClass(content.id, 0);
      await a.sync();
      const b = await addPhone();
      for (const { link } of [a, b]) link.setNetwork('none');
      await a.engine.review.remove(classRef);
      await clock.advance(HOUR);
      await b.engine.review.markReviewed(classRef);
      await meet(...(first === 'a' ? [a, b] : [b, a]));
      expect([a.engine.review.items, b.engine.review.items]).toEqual([[], []]);

      await a.engine.review.addClass(content.id, 90);
      await meet(a, b);
      expect(b.engine.review.items).toMatchObject([
        { positionSec: 90, reviews: [{ recalled: true }] },
      ]);
      expect([a.engine.queue.refusals, b.engine.queue.refusals]).toEqual([[], []]);
    },
  );

  test("a question's text follows it to the other phone, and is fetched only once", async () => {
    const { phone: a, addPhone, content, ids } = await openReviewCampus();
    const b = await addPhone();
    await a.engine.review.addQuestions(content, [ids[0]]);
    await a.sync();

    b.link.fault = ({ path }) => (path === '/review-items/questions' ? 'dropped' : 'none');
    await b.sync();
    expect(b.engine.review.entries).toMatchObject([
      { due: true, subject: { kind: 'not-fetched' } },
    ]);

    b.link.fault = () => 'none';
    b.link.requests.length = 0;
    await meet(a, b);
    expect(b.engine.review.entries[0].subject).toMatchObject({ question: content.questions[0] });
    const fetches = [a, b].map(({ link }) =>
      link.requests.filter(({ path }) => path.endsWith('/questions')),
    );
    expect(fetches.map(({ length }) => length)).toEqual([0, 1]);
  });

  test('an item that the other phone removes and restores is not left as withdrawn', async () => {
    const { phone: a, addPhone, content, ids, questionRefs } = await openReviewCampus();
    const b = await addPhone();
    await a.engine.review.addQuestions(content, [ids[0]]);
    await a.sync();
    b.link.fault = async ({ path }) => {
      if (path.endsWith('/questions'))
        await a.engine.review.remove(questionRefs[0]).then(() => a.sync());
      return 'none';
    };
    await b.sync();
    b.link.fault = () => 'none';
    await a.engine.review.restore(questionRefs[0]);
    await meet(a, b);
    expect(b.engine.review.entries).toMatchObject([{ due: true, subject: { kind: 'question' } }]);
  });
});

describe('when the teacher publishes again', () => {
  test('an edited question shows its new text, which an old download cannot overwrite', async () => {
    const { phone, server, content, ids, clock, questionRefs } = await openReviewCampus();
    const { review } = phone.engine;
    await review.addQuestions(content, [ids[0]]);
    await clock.advance(MINUTE);
    await server.addCourse({ classes: 2, everyClass: { questions: [{ stem: 'New words?' }] } });
    await phone.sync();
    await review.addQuestions(content, [ids[0]]);
    expect(review.entryOf(questionRefs[0])!.subject).toMatchObject({
      question: { stem: 'New words?' },
    });
  });

  test('a withdrawn question says so, is not due, can be removed, and can come back', async () => {
    const { phone, server, content, ids, clock, questionRefs } = await openReviewCampus();
    await phone.engine.review.addQuestions(content, ids);
    await phone.sync();
    await clock.advance(MINUTE);
    await server.addCourse({ classes: 2, everyClass: { questions: 1 } });
    await phone.sync();

    phone.link.setNetwork('none');
    await phone.launch();
    const { review, queue } = phone.engine;
    expect(review.dueCount).toBe(1);
    await expect
      .poll(() => review.entryOf(questionRefs[1])!.subject)
      .toMatchObject({ kind: 'withdrawn', question: content.questions[1] });
    await review.remove(questionRefs[1]);
    await meet(phone);
    expect([review.items.length, queue.refusals]).toEqual([2, []]);

    await clock.advance(MINUTE);
    await server.addCourse({ classes: 2, everyClass: { questions: 3 } });
    await phone.sync();
    expect(review.dueCount).toBe(2);
  });

  test('a class that left the course is withdrawn with its questions', async () => {
    const { phone, server, content, ids, clock } = await openReviewCampus();
    const { review } = phone.engine;
    await review.addQuestions(content, [ids[0]]);
    await review.addClass(content.id, 0);
    await phone.sync();
    await clock.advance(MINUTE);
    await server.addCourse({ classes: [{ key: 'class-2' }] });
    await phone.sync();
    expect(review.entries.map(({ subject }) => subject.kind)).toEqual(['withdrawn', 'withdrawn']);
    expect(review.dueCount).toBe(0);
  });

  test('ended enrolment withdraws nothing', async () => {
    const { phone, addPhone, server, student, content, ids } = await openReviewCampus();
    const other = await addPhone();
    await phone.engine.review.addQuestions(content, [ids[0]]);
    await phone.sync();
    await server.unenrol(student.email);
    await meet(phone, other);
    const kinds = [phone, other].map(({ engine }) => engine.review.entries[0].subject.kind);
    expect(kinds).toEqual(['question', 'not-fetched']);
  });

  test('once enrolment has ended nothing is due, and only a removal is sent', async () => {
    const { phone, server, student, classRef } = await openReviewCampus();
    const { review, queue } = phone.engine;
    await review.addClass(classRef.refId, 0);
    await phone.sync();
    await server.unenrol(student.email);
    await phone.sync();
    expect(review.dueCount).toBe(0);
    expect(review.obstacleTo(review.entries[0])).toBe('enrolment-ended');

    await review.markReviewed(classRef);
    await review.setNote(classRef, 'Too late');
    await review.remove(classRef);
    await review.restore(classRef);
    await phone.sync();
    expect([review.items, queue.unsent, queue.refusals]).toEqual([[], [], []]);
  });
});
