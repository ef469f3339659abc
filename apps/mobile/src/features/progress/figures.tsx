import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEngine } from '@/shell';
import { Card, Divider, formatCount, IconTile, ListRow, plural, ProgressBar, Text } from '@/ui';

export const Figures = observer(function Figures(): ReactElement {
  const { answers, essays, progress } = useEngine();
  const { completed, total, percent } = progress.overall;
  const { accuracy, unsyncedCount } = answers;
  const reviewed = essays.all.filter(({ status }) => status === 'reviewed').length;
  const answered = accuracy.answered > 0;
  const syncing =
    unsyncedCount > 0
      ? ({ text: `${plural(unsyncedCount, 'answer')} not synced yet`, tone: 'due' } as const)
      : ({ text: 'All answers synced', tone: 'brand' } as const);

  return (
    <Card flush>
      <ListRow
        plain
        leading={<IconTile icon="play" />}
        title={`${formatCount(completed)} of ${plural(total, 'class')} watched`}
        caption={`${percent}% of your course`}
      >
        <ProgressBar percent={percent} />
      </ListRow>
      <Divider />
      <ListRow
        plain
        leading={<IconTile icon="help" />}
        title={answered ? `${accuracy.percent}% accuracy` : 'No questions answered'}
        caption={
          answered
            ? `${formatCount(accuracy.correct)} of ${formatCount(accuracy.answered)} right on the latest attempt`
            : "Take a quiz from a class's Exercises tab"
        }
      >
        {answered && (
          <Text variant="caption" strong tone={syncing.tone}>
            {syncing.text}
          </Text>
        )}
      </ListRow>
      <Divider />
      <ListRow
        plain
        leading={<IconTile icon="create-outline" />}
        title={`${plural(essays.all.length, 'essay')} submitted`}
        caption={`${formatCount(reviewed)} reviewed`}
      />
    </Card>
  );
});
