import type { ReviewEntry, RoundResult } from '@lectern/offline/review';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type StepFrame, StepScreen, useSave } from '@/features/quiz';
import { useEngine } from '@/shell';
import { Banner, Button, Card, Text } from '@/ui';
import { EntryTile } from './entry-tile';
import { openEntry } from './navigation';
import { NoteLine } from './note-line';
import { describeObstacle, describeStart, previewOfEntry } from './wording';

interface ClassStepProps {
  entry: ReviewEntry;
  frame: StepFrame;
  onFinish: (outcome: RoundResult['outcome']) => void;
}

/** A class to watch again. It also stands in for a question whose text has not arrived. */
export const ClassStep = observer(function ClassStep(props: ClassStepProps): ReactElement {
  const { entry, frame, onFinish } = props;
  const { item } = entry;
  const { review } = useEngine();
  const { failure, save } = useSave();
  const [opened, setOpened] = useState(false);
  const obstacle = describeObstacle(review, entry);
  const reviewable = entry.scheduled && (!obstacle || opened);

  const open = (): void => {
    setOpened(true);
    openEntry(entry);
  };
  const markReviewed = async (): Promise<void> => {
    await review.markReviewed(item);
    onFinish('recalled');
  };

  const footer = (
    <>
      {failure && <Banner tint="danger" message={failure} />}
      {reviewable && (
        <Button
          label="Mark reviewed"
          variant={opened ? 'primary' : 'soft'}
          onPress={() => save(markReviewed)}
        />
      )}
      <Button
        label="Skip for now"
        variant={reviewable ? 'quiet' : 'primary'}
        onPress={() => onFinish('skipped')}
      />
    </>
  );

  return (
    <StepScreen frame={frame} footer={footer}>
      <Card>
        <EntryTile entry={entry} />
        <View>
          <Text variant="title">{previewOfEntry(entry).title}</Text>
          {item.kind === 'class' && <Text tone="muted">{describeStart(item.positionSec)}</Text>}
        </View>
        {item.note !== '' && <NoteLine>{item.note}</NoteLine>}
        {!obstacle && (
          <Button
            label="Open class"
            icon="play"
            variant={opened ? 'soft' : 'primary'}
            onPress={open}
          />
        )}
      </Card>
      {obstacle && <Banner tint="due" title={obstacle.title} message={obstacle.message} />}
    </StepScreen>
  );
});
