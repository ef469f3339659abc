import { setImmediate } from 'node:timers/promises';
import type { ClassOutline } from '@lectern/domain';
import { when } from 'mobx';
import type { OpenOptions } from '../../src/playback/open-class';
import type { TestPhone } from '../support';
import { openCampus } from '../support/campus';
import { FakeVideo } from './fake-video';

const CAPTIONS = [
  { startSec: 2, endSec: 6, text: 'First' },
  { startSec: 5, endSec: 8, text: 'Second' },
];

/** A real server with three ten-minute classes, and a signed-in phone. */
export async function openClassroom() {
  const campus = await openCampus({ everyClass: { captions: CAPTIONS } });
  const phone = await campus.addPhone();
  const classes = campus.classes as [ClassOutline, ClassOutline, ClassOutline];

  /** Lets time pass once requests are answered, or they would time out on the hurried clock. */
  async function pass(on: TestPhone, ms: number): Promise<void> {
    while (on.link.onTheWire.size > 0) {
      await Promise.allSettled(on.link.onTheWire);
      await setImmediate();
    }
    await campus.clock.advance(ms);
  }

  /** Opens a class and waits until it has a source, or has failed to find one. */
  async function watch(
    options: Partial<OpenOptions> & { on?: TestPhone; outline?: ClassOutline; stuck?: true } = {},
  ) {
    const { on = phone, outline = classes[0], stuck = false } = options;
    const video = Object.assign(new FakeVideo((ms) => pass(on, ms)), { stuck });
    const { playback } = on.engine;
    const opened = playback.open(outline, { ...options, video });
    const { transport } = opened;
    const settled = async (): Promise<void> => {
      await when(() => transport.feed.state.kind !== 'opening');
      await video.run(0);
    };
    const leave = (): Promise<void> => {
      opened.close();
      return playback.saver.flush();
    };
    await settled();
    return { opened, transport, video, settled, leave };
  }

  async function download(outline = classes[0]): Promise<void> {
    await phone.engine.downloads.request([outline.id]);
    await phone.engine.downloads.settled();
  }

  /** The first class's progress as the phone has stored it. */
  const stored = (on = phone) => on.engine.progress.of(classes[0].id);
  const onServer = async () => (await campus.onServer()).progress[0];
  return { ...campus, classes, phone, watch, download, stored, onServer };
}
