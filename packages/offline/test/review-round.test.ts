import { DAY, MINUTE } from '@lectern/domain';
import { describe, expect, test } from 'vitest';
import { ReviewRound } from '../src/review';
import { meet, openReviewCampus } from './review-support';
import type { TestPhone } from './support';

async function answerStep({ engine }: TestPhone, round: ReviewRound, chosenIndex = 0) {
  const entry = round.current!;
  if (entry.subject.kind !== 'question') throw new Error('The step is not a question.');
  const correct = await engine.answers.submit(entry.subject.question, chosenIndex);
  round.finishStep(entry, correct ? 'recalled' : 'missed');
}

describe('a round', () => {
  test('after 30 days away with 200 due is short, and no history is lost', async () => {
    const { phone, content, ids, questionRefs, clock, onServer } = await openReviewCampus({
      classes: 1,
      everyClass: { questions: 200 },
    });
    await phone.engine.review.addQuestions(content, ids);
    for (const [index, ref] of questionRefs.entries()) {
      // The last twenty are missed, so they fall due first.
      if (index < 180) await phone.engine.review.markReviewed(ref);
      else await phone.engine.answers.submit(content.questions[index], 1);
    }
    await phone.sync();
    expect(phone.engine.review.dueCount).toBe(0);
    phone.kill();

    await clock.advance(30 * DAY);
    await phone.launch();
    const { review } = phone.engine;
    expect(review.dueCount).toBe(200);
    await phone.sync();
    const round = new ReviewRound(review);
    expect(round.size).toBe(20);
    while (round.current) await answerStep(phone, round);
    expect(new Set(round.results.map(({ entry }) => entry.item.refId))).toEqual(
      new Set(ids.slice(180)),
    );
    expect(review.dueCount).toBe(180);

    await phone.sync();
    expect((await onServer()).reviewItems.flatMap(({ reviews }) => reviews)).toHaveLength(220);
    expect(phone.engine.answers.accuracy).toEqual({ correct: 20, answered: 20, percent: 100 });
  });

  test('that is cut short loses nothing: the next one takes what is left', async () => {
    const { phone, content, ids } = await openReviewCampus();
    phone.link.setNetwork('none');
    await phone.engine.review.addQuestions(content, ids);
    await answerStep(phone, new ReviewRound(phone.engine.review), 1);
    await phone.launch();
    expect(new ReviewRound(phone.engine.review).size).toBe(2);
    expect(phone.engine.answers.all).toHaveLength(1);
  });

  test('offline puts classes that cannot play last, and skipping leaves them due', async () => {
    const { phone, content, ids, clock } = await openReviewCampus();
    const { review } = phone.engine;
    await review.addClass(content.id, 0);
    await clock.advance(DAY);
    await review.addQuestions(content, [ids[0]]);
    expect(new ReviewRound(review).current!.item.kind).toBe('class');

    phone.link.setNetwork('none');
    const round = new ReviewRound(review);
    await answerStep(phone, round);
    round.finishStep(round.current!, 'skipped');
    expect(round.current).toBeUndefined();
    expect(review.entries.filter(({ due }) => due)).toMatchObject([{ item: { kind: 'class' } }]);
  });

  test('holds its current question still, and drops what was dealt with elsewhere', async () => {
    const { phone, addPhone, server, content, ids, questionRefs, clock } = await openReviewCampus();
    for (const id of ids) {
      await phone.engine.review.addQuestions(content, [id]);
      await clock.advance(MINUTE);
    }
    await phone.sync();
    const round = new ReviewRound(phone.engine.review);
    const first = round.current!;

    const other = await addPhone();
    await other.engine.review.markReviewed(questionRefs[1]);
    const questions = [{ stem: 'First, edited' }, {}, { stem: 'Third, edited' }];
    await server.addCourse({ classes: 2, everyClass: { questions } });
    await meet(other, phone);
    expect(round.current).toBe(first);

    await answerStep(phone, round);
    round.finishStep(first, 'recalled');
    expect(round.size).toBe(2);
    expect(round.current!.subject).toMatchObject({ question: { stem: 'Third, edited' } });
  });
});
