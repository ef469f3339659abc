import { isDue, type Notice, type NoticeText } from '@lectern/domain/reminders';
import { compareStructural } from 'mobx';
import type { Batch } from '../storage/database';
import { Mirror } from '../storage/mirror';

/** The notifications that this phone has planned or shown, by id. */
export class NoticeBook extends Mirror<Notice> {
  enter(batch: Batch, notice: Notice): void {
    this.put(batch, notice.text.id, notice);
  }

  /** Writes only what differs. */
  replaceAll(batch: Batch, notices: Notice[]): void {
    const entries = new Map(notices.map((notice) => [notice.text.id, notice]));
    for (const { text } of this.values()) if (!entries.has(text.id)) this.remove(batch, text.id);
    this.putAll(
      batch,
      [...entries].filter(([id, notice]) => !compareStructural(this.get(id), notice)),
    );
  }

  /** Acting on one study reminder also closes the others that are due, which ask the same. */
  close(batch: Batch, { id, kind }: NoticeText, now: number): void {
    for (const notice of this.values()) {
      const alike = notice.text.kind === kind && isDue(notice, now);
      if (alike || notice.text.id === id) this.enter(batch, { ...notice, state: 'closed' });
    }
  }
}
