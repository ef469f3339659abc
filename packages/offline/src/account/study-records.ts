import type { RecordSet } from '../sync/record-set';
import type { Account } from './account';

/** Records that the server takes only from an enrolled student. */
export type StudyRecords<Row, Write> = Pick<RecordSet<Row, Write>, 'get' | 'values' | 'write'>;

/**
 * Leaves out the writes that the server would refuse once enrolment has ended. The student has
 * been told that no more is recorded, so a refusal for each would only be noise.
 */
export function whileEnrolled<Row, Write>(
  account: Account,
  records: RecordSet<Row, Write>,
  alwaysTaken?: (write: Write) => boolean,
): StudyRecords<Row, Write> {
  return {
    get: (key) => records.get(key),
    values: () => records.values(),
    write(batch, key, write) {
      if (account.enrolled || alwaysTaken?.(write)) records.write(batch, key, write);
    },
  };
}
