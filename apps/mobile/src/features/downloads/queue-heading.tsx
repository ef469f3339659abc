import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { attempt } from '@/features/saving';
import { useEngine } from '@/shell';
import { Button, SectionTitle, space, Text } from '@/ui';
import { describeBackground, describeTimeLeft } from './words';

export const QueueHeading = observer(function QueueHeading(): ReactElement {
  const engine = useEngine();
  const { downloads, ports } = engine;
  const { queuedIds, secondsLeft } = downloads;
  const several = queuedIds.length > 1;
  const moving = queuedIds.some((id) =>
    ['queued', 'downloading'].includes(downloads.of(id)?.state ?? ''),
  );
  const toggle = (): void =>
    attempt(engine, moving ? downloads.pause(queuedIds) : downloads.resume(queuedIds));
  return (
    <View>
      <View style={styles.line}>
        <SectionTitle>
          {several && secondsLeft ? `Queue · ${describeTimeLeft(secondsLeft)}` : 'Queue'}
        </SectionTitle>
        {several && (
          <Button
            compact
            variant="quiet"
            label={moving ? 'Pause all' : 'Resume all'}
            onPress={toggle}
          />
        )}
      </View>
      <Text variant="caption" tone="muted">
        {describeBackground(ports.backgroundTransfers, downloads.isOn('mobileData'))}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    // The button's words end where the rows do.
    marginRight: -space.md,
  },
});
