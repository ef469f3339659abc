import type { RoundResult } from '@lectern/offline/review';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EnrolmentEnded } from '@/features/enrolment';
import { PreviewRow } from '@/features/quiz';
import { useEngine } from '@/shell';
import { Button, Card, formatCount, IconTile, Screen, SectionTitle, StateView, Text } from '@/ui';
import { backToList } from './navigation';
import { describeDue, describeUpcoming, previewOfEntry } from './wording';

const SECTIONS = [
  { outcome: 'missed', title: 'To work on', icon: 'refresh', tint: 'danger' },
  { outcome: 'recalled', title: 'Remembered', icon: 'checkmark', tint: 'brand' },
  { outcome: 'skipped', title: 'Skipped', icon: 'play-skip-forward', tint: 'neutral' },
] as const;

interface RoundSummaryProps {
  results: RoundResult[];
  onAnother: () => void;
}

/** What the round taught, and what comes next. */
export const RoundSummary = observer(function RoundSummary(props: RoundSummaryProps): ReactElement {
  const { results, onAnother } = props;
  const { review } = useEngine();
  const { entries, dueCount, today } = review;
  const upcoming = describeUpcoming(entries, today);

  if (results.length === 0 && dueCount === 0) {
    return (
      <Screen onBack={backToList}>
        <EnrolmentEnded about="classes" />
        <StateView
          kind="empty"
          icon="checkmark-done-outline"
          title="Nothing due today"
          message={upcoming ?? undefined}
          action={{ label: 'Back to your list', onPress: backToList }}
        />
      </Screen>
    );
  }

  const done = results.filter(({ outcome }) => outcome !== 'skipped');
  const recalled = done.filter(({ outcome }) => outcome === 'recalled');
  const footer = (
    <>
      {entries.some((entry) => entry.due && review.canOpen(entry)) && (
        <Button label="Start another round" variant="soft" onPress={onAnother} />
      )}
      <Button label="Done" onPress={backToList} />
    </>
  );

  return (
    <Screen title="Round complete" onBack={backToList} footer={footer}>
      <EnrolmentEnded about="classes" />
      <Card>
        <View>
          <Text variant="title">
            {done.length > 0
              ? `${recalled.length} of ${done.length} remembered`
              : 'Nothing reviewed'}
          </Text>
          <Text tone="muted">
            {dueCount > 0
              ? `${formatCount(dueCount)} still due today`
              : 'Nothing more is due today'}
          </Text>
          {upcoming && <Text tone="muted">{upcoming}</Text>}
        </View>
      </Card>
      {SECTIONS.flatMap(({ outcome, title, icon, tint }) => {
        const rows = results
          .filter((result) => result.outcome === outcome)
          .map(({ entry }) => (
            <PreviewRow
              key={entry.key}
              preview={previewOfEntry(entry)}
              leading={<IconTile icon={icon} tint={tint} />}
              caption={describeDue((review.entryOf(entry.item) ?? entry).dueDay, today)}
            />
          ));
        return rows.length > 0 ? [<SectionTitle key={title}>{title}</SectionTitle>, ...rows] : [];
      })}
    </Screen>
  );
});
