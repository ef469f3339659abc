import {
  defaultPrefs,
  prefsWriteSchema,
  type NotificationPrefs,
  type PrefsWrite,
} from '@lectern/domain';
import type { Api } from '../api/client';
import type { RecordKind } from '../sync/record-set';

/** A write holds only the fields that changed, so it leaves another device's changes alone. */
export function prefsRecords(
  studentId: string,
  api: Api,
): RecordKind<NotificationPrefs, PrefsWrite> {
  return {
    table: 'prefs',
    writeSchema: prefsWriteSchema,
    keyOf: (row) => row.studentId,
    pulled: ({ prefs }) => (prefs ? [prefs] : []),
    apply: (row, write) => ({ ...(row ?? defaultPrefs(studentId)), ...write }),
    send: (body) => api.call('savePrefs', { body }),
    combine: (older, newer) => ({ ...older, ...newer }),
    describe: () => 'Your notification settings',
  };
}
