import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEngine } from '@/shell';
import { Banner } from '@/ui';

export const ENROLMENT_ENDED = 'Your enrolment has ended';

const CONSEQUENCES = {
  classes:
    'Only downloaded classes still play, until they expire. Your progress is kept, but no more is recorded.',
  downloads: 'Downloads play until they expire. None can be added or renewed.',
  essays: "You can't submit essays. Your draft stays on this phone.",
};

/** Says what an ended enrolment means for a screen. It shows nothing to an enrolled student. */
export const EnrolmentEnded = observer(function EnrolmentEnded(props: {
  about: keyof typeof CONSEQUENCES;
}): ReactElement | null {
  if (useEngine().account.enrolled) return null;
  const message = `${CONSEQUENCES[props.about]} Contact your college to enrol again.`;
  return <Banner tint="due" title={ENROLMENT_ENDED} message={message} />;
});
