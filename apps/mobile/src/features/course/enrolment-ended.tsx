import type { ReactElement } from 'react';
import { Banner } from '@/ui';

export function EnrolmentEnded(): ReactElement {
  return (
    <Banner
      tint="due"
      title="Your enrolment has ended"
      message="Only downloaded classes still play, until they expire. Your progress is kept, but no more is recorded. Contact your college to enrol again."
    />
  );
}
