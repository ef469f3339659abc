import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useEngine } from '@/shell';
import { Button } from '@/ui';
import { useReviewActions } from './use-review-actions';

interface AddToReviewButtonProps {
  classId: string;
  /** Read when the button is pressed: the class will open at that moment. */
  getPositionSec: () => number;
  style?: StyleProp<ViewStyle>;
}

export const AddToReviewButton = observer(function AddToReviewButton(
  props: AddToReviewButtonProps,
): ReactElement {
  const { classId, getPositionSec, style } = props;
  const { addClass } = useReviewActions();
  const listed = useEngine().review.has({ kind: 'class', refId: classId });
  return (
    <Button
      compact
      variant="soft"
      icon={listed ? 'bookmark' : 'bookmark-outline'}
      label={listed ? 'On review list' : 'Add to review list'}
      style={style}
      onPress={() => addClass(classId, getPositionSec())}
    />
  );
});
