import type { ReviewRef } from '../src/review';
import type { TestPhone } from './support';
import { openCampus } from './support/campus';

/** A campus with a phone, whose first class is at hand with its questions. */
export async function openReviewCampus(spec = { classes: 2, everyClass: { questions: 3 } }) {
  const campus = await openCampus(spec);
  const content = (await campus.server.classContent(campus.classes[0].id))!;
  const ids = content.questions.map(({ id }) => id);
  return {
    ...campus,
    content,
    ids,
    phone: await campus.addPhone(),
    classRef: { kind: 'class', refId: content.id } as ReviewRef,
    questionRefs: ids.map((refId): ReviewRef => ({ kind: 'question', refId })),
  };
}

/** Days from today until the item is due. */
export function dueIn({ engine: { review } }: TestPhone, ref: ReviewRef) {
  return review.entryOf(ref)!.dueDay - review.today;
}

/** Reconnects the phones and syncs until each has the changes of all. */
export async function meet(...phones: TestPhone[]) {
  for (const phone of [...phones, ...phones]) {
    phone.link.setNetwork('wifi');
    await phone.sync();
  }
}
