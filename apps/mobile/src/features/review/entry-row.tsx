import { localDayOf } from '@lectern/domain/schedule';
import { type ReviewEntry, reviewFilters } from '@lectern/offline/review';
import type { Marks } from '@lectern/offline/search';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeLine } from '@/features/quiz';
import { Marked } from '@/features/search';
import { useEngine } from '@/shell';
import { IconButton, ListRow, space, useLargeText } from '@/ui';
import { EntryTile } from './entry-tile';
import { openEntry } from './navigation';
import { NoteLine } from './note-line';
import {
  describeDay,
  describeDue,
  describeMisses,
  describeObstacle,
  describeStart,
  previewOfEntry,
} from './wording';

interface EntryRowProps {
  entry: ReviewEntry;
  marks: Marks;
  onOptions: (entry: ReviewEntry) => void;
}

export const EntryRow = observer(function EntryRow(props: EntryRowProps): ReactElement {
  const { entry, marks, onOptions } = props;
  const { item } = entry;
  const { answers, review } = useEngine();
  const largeText = useLargeText();
  const { title, code } = previewOfEntry(entry);
  const obstacle = describeObstacle(review, entry);

  function describeHistory(): string | undefined {
    if (obstacle) return obstacle.short;
    const last = item.reviews.at(-1);
    if (last?.recalled && reviewFilters.reviewed(entry)) {
      return `Reviewed ${describeDay(localDayOf(last.at), review.today)}`;
    }
    if (item.kind === 'class') return describeStart(item.positionSec);
    return describeMisses(answers.missesOf(item.refId));
  }

  const dueText = describeDue(entry.dueDay, review.today);
  return (
    <ListRow
      testID="review-item"
      title={<Marked text={title} marks={marks} />}
      titleLines={3}
      caption={describeHistory()}
      status={entry.scheduled ? { text: dueText, tone: entry.due ? 'due' : 'muted' } : null}
      leading={!largeText && <EntryTile entry={entry} />}
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${title}`}
          size={20}
          tone="muted"
          onPress={() => onOptions(entry)}
        />
      }
      onPress={() => (obstacle ? onOptions(entry) : openEntry(entry))}
    >
      {Boolean(code || item.note) && (
        <View style={styles.details}>
          {code !== '' && <CodeLine code={code} marks={marks} />}
          {item.note !== '' && (
            <NoteLine lines={2}>
              <Marked text={item.note} marks={marks} />
            </NoteLine>
          )}
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  details: { gap: space.xs },
});
