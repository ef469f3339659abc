import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useEngine } from '@/shell';

/** Hides what the college would refuse once enrolment has ended. */
export const WhileEnrolled = observer(function WhileEnrolled(props: {
  children: ReactNode;
}): ReactNode {
  return useEngine().account.enrolled && props.children;
});
