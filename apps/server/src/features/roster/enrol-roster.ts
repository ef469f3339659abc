import type { AdminContext } from '../../admin/context';
import { Findings } from '../../input/findings';
import { progressPrinter } from '../../input/progress';
import { count, quote, tally } from '../../input/text';
import { enrolStudents } from '../enrolment';
import { readRoster } from './roster-file';

const REFUSAL = 'Nobody was enrolled:';

/** Enrols every student of a roster file, or none. */
export async function enrolRoster(admin: AdminContext, file: string): Promise<void> {
  const findings = new Findings();
  const rows = (await findings.attempt({ file }, () => readRoster(file, findings))) ?? [];
  findings.stopIfAny(REFUSAL);

  const progress = progressPrinter((line) => admin.print(line));
  const outcome = await enrolStudents(await admin.open(), rows, (done) =>
    progress(() => `Securing passwords: ${Math.floor((done * 100) / rows.length)}%`),
  );
  if (outcome.kind === 'unknown-courses') {
    const rowsByCourse = Map.groupBy(rows, ({ courseKey }) => courseKey);
    for (const key of outcome.keys) {
      const [first, ...rest] = rowsByCourse.get(key) ?? [];
      const also = rest.length > 0 ? ` (also in ${count(rest.length, 'later row')})` : '';
      findings.problem(
        { file, line: first?.line },
        `No published course has the key ${quote(key)}${also}.`,
      );
    }
    return findings.stopIfAny(REFUSAL);
  }

  for (const warning of findings.warnings) admin.print(warning);
  const { added, updated, unchanged } = outcome;
  admin.print(
    `Enrolled ${count(rows.length, 'student')}: ${tally({ new: added, changed: updated, unchanged })}.`,
  );
}
