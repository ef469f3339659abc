import type { ClassContent } from '@lectern/domain';
import type { Engine } from '../../src';
import type { Traveller } from './traveller';
import { CLASS_SECONDS, type World } from './world';

interface Scene {
  world: World;
  phone: Traveller;
  engine: Engine;
  content: ClassContent;
}

export function secondsOf(classId: string, [from, to]: [number, number]): string[] {
  return Array.from({ length: to - from }, (_, offset) => `${classId}@${from + offset}`);
}

function reviewRefIn({ world, content }: Scene) {
  return world.dice.chance(50)
    ? ({ kind: 'class', refId: content.id } as const)
    : ({ kind: 'question', refId: content.questions[0]!.id } as const);
}

async function watch({ world, phone, engine, content }: Scene): Promise<void> {
  const from = world.dice.between(0, CLASS_SECONDS - 1);
  const to = Math.min(CLASS_SECONDS, from + world.dice.between(1, 25));
  const verdict = await phone.verdictOn(engine.progress.save(content, to, [[from, to]]));
  world.ledger.seconds.note(verdict, secondsOf(content.id, [from, to]));
  world.ledger.positions.note(verdict, content.id, to);
}

async function answer({ world, phone, engine, content }: Scene): Promise<void> {
  const question = content.questions[0]!;
  const chosenIndex = world.dice.between(0, 2);
  const verdict = await phone.verdictOn(engine.answers.submit(question, chosenIndex));
  world.ledger.answers.note(verdict, [`${question.id}:${chosenIndex}@${world.step}`]);
  // A kill leaves the stores as they were when the answer was given.
  if (engine.review.has({ kind: 'question', refId: question.id })) {
    world.ledger.reviews.note(verdict, [`${question.id}@${world.step}`]);
  }
}

async function toggleReviewItem(scene: Scene): Promise<void> {
  const { world, phone, engine, content } = scene;
  const ref = reviewRefIn(scene);
  const listed = engine.review.has(ref);
  const add = (): Promise<unknown> =>
    ref.kind === 'class'
      ? engine.review.addClass(content.id, world.dice.between(0, CLASS_SECONDS))
      : engine.review.addQuestions(content, [ref.refId]);
  const verdict = await phone.verdictOn(listed ? engine.review.remove(ref) : add());
  world.ledger.listed.note(verdict, ref.refId, !listed);
  if (listed && verdict === 'accepted' && world.dice.chance(30)) {
    world.ledger.listed.note(await phone.verdictOn(engine.review.restore(ref)), ref.refId, true);
  }
}

async function reviewItem(scene: Scene): Promise<void> {
  const { world, phone, engine } = scene;
  const ref = reviewRefIn(scene);
  if (!engine.review.has(ref)) return toggleReviewItem(scene);
  if (world.dice.chance(30)) {
    const text = `Note ${world.step}`;
    world.ledger.notes.note(
      await phone.verdictOn(engine.review.setNote(ref, text)),
      ref.refId,
      text,
    );
    return;
  }
  const verdict = await phone.verdictOn(engine.review.markReviewed(ref, world.dice.chance(70)));
  world.ledger.reviews.note(verdict, [`${ref.refId}@${world.step}`]);
}

async function download({ phone, engine, content }: Scene): Promise<void> {
  const request = engine.downloads.request([content.id]);
  const verdict = await phone.verdictOn(request);
  if (verdict === 'accepted' && (await request).kind === 'no-space') return;
  phone.wanted.note(verdict, content.id, true);
}

async function manageDownload({ world, phone, engine, content }: Scene): Promise<void> {
  const action = world.dice.pick(['pause', 'resume', 'resume', 'remove'] as const);
  const verdict = await phone.verdictOn(engine.downloads[action]([content.id]));
  if (action === 'remove') phone.wanted.note(verdict, content.id, false);
}

async function tapRetry({ phone, engine }: Scene): Promise<void> {
  await phone.verdictOn(engine.queue.retry());
}

/** What a student does in the app. Repeats make a thing more likely. */
export const studies = [
  watch,
  watch,
  watch,
  watch,
  answer,
  answer,
  toggleReviewItem,
  reviewItem,
  reviewItem,
  download,
  download,
  manageDownload,
  tapRetry,
];
