import type { OpenClass } from '@lectern/offline/playback';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoContent } from '@/features/class-content';
import { DownloadButton } from '@/features/downloads';
import { WhileEnrolled } from '@/features/enrolment';
import { AddToReviewButton } from '@/features/review';
import { SummaryView } from '@/features/summary';
import { useEngine } from '@/shell';
import { Segmented, size, space, Text, withFact } from '@/ui';
import { Exercises } from './exercises';

type Tab = 'summary' | 'exercises';

/** The least height of the summary. On a small phone the title scrolls away to make room. */
const READING_HEIGHT = 280;

const Material = observer(function Material({ opened, tab }: { opened: OpenClass; tab: Tab }) {
  const { material } = opened;
  const { outcome } = material;
  if (outcome?.kind !== 'ok') {
    return (
      <NoContent failure={outcome} subject={`the ${tab}`} onRetry={() => void material.load()} />
    );
  }
  if (tab === 'exercises') return <Exercises content={outcome.value} />;
  return (
    <View style={styles.reading}>
      <View style={StyleSheet.absoluteFill}>
        <SummaryView html={outcome.value.summaryHtml} />
      </View>
    </View>
  );
});

const Heading = observer(function Heading({ opened }: { opened: OpenClass }) {
  const { course, progress } = useEngine();
  const { id, title, order, disciplineId } = opened.outline;
  const discipline = course.disciplineById(disciplineId);
  return (
    <View>
      {discipline && (
        <Text variant="caption" tone="muted">
          {withFact(discipline.title, `Class ${order} of ${discipline.classes.length}`)}
          {progress.isCompleted(id) && (
            <Text tone="brand" strong>
              {' · Watched'}
            </Text>
          )}
        </Text>
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
    </View>
  );
});

const Body = observer(function Body({ opened }: { opened: OpenClass }) {
  const [tab, setTab] = useState<Tab>('summary');
  const { id, questionCount, essayCount } = opened.outline;
  const exerciseCount = questionCount + essayCount;
  const tabs = [
    { value: 'summary', label: 'Summary' },
    { value: 'exercises', label: exerciseCount > 0 ? `Exercises (${exerciseCount})` : 'Exercises' },
  ] as const;

  return (
    <>
      <View style={styles.actions}>
        <DownloadButton classId={id} style={[styles.action, styles.download]} />
        <WhileEnrolled>
          <AddToReviewButton
            classId={id}
            getPositionSec={() => opened.transport.second}
            style={styles.action}
          />
        </WhileEnrolled>
      </View>
      <Segmented<Tab>
        role="tab"
        label="Class material"
        options={tabs}
        value={tab}
        onChange={setTab}
      />
      <Material opened={opened} tab={tab} />
    </>
  );
});

/** All that is under the picture. Its body is drawn second, and lets a downloaded video start first. */
export const Details = observer(function Details({ opened }: { opened: OpenClass }) {
  const { downloads } = useEngine();
  const insets = useSafeAreaInsets();
  const [local] = useState(() => downloads.playsOffline(opened.outline.id));
  const bodyDue = useDeferredValue(!(local && opened.starting), false);
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
    >
      <Heading opened={opened} />
      {bodyDue && <Body opened={opened} />}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
  // As wide as "Downloaded", so that the row wraps the same way in every state.
  download: { minWidth: 142 },
  reading: { flexGrow: 1, minHeight: READING_HEIGHT },
});
