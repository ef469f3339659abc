import { type ReviewEntry, ROUND_SIZE } from '@lectern/offline/review';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useEngine } from '@/shell';
import { Button, Card, formatCount, space, Text } from '@/ui';
import { startRound } from './navigation';
import { describeMix, describeUpcoming } from './wording';

export const DueCard = observer(function DueCard(props: { entries: ReviewEntry[] }): ReactElement {
  const { entries } = props;
  const { review } = useEngine();
  const due = entries.filter((entry) => entry.due);
  return (
    <Card style={{ padding: space.xl }}>
      <View>
        <Text variant="title">
          {due.length > 0 ? `${formatCount(due.length)} due today` : 'Nothing due today'}
        </Text>
        <Text variant="caption" tone="muted">
          {due.length > 0 ? describeMix(due) : describeUpcoming(entries, review.today)}
        </Text>
      </View>
      {due.length > 0 && <Button label="Start review" onPress={startRound} />}
      {due.length > ROUND_SIZE && (
        <Text variant="caption" tone="muted">
          {`A round takes only the ${ROUND_SIZE} that have waited longest. The rest will keep.`}
        </Text>
      )}
    </Card>
  );
});
