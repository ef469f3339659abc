import type { Ending, OpenClass, Trouble } from '@lectern/offline/playback';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ENROLMENT_ENDED } from '@/features/enrolment';
import { useEngine } from '@/shell';
import { Button, type ButtonProps, size, space, Text, useLargeText } from '@/ui';
import { describeEnding, explain } from './words';

interface PanelProps {
  title: string;
  message: string;
  role: 'alert' | 'status';
  children: ReactNode;
}

/** Takes the place of the controls when there is nothing to play. */
function Panel({ title, message, role, children }: PanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <View role={role} aria-live="polite" style={styles.words}>
        <Text variant="heading" center>
          {title}
        </Text>
        <Text variant="caption" center>
          {message}
        </Text>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

function Offer(props: ButtonProps): ReactElement {
  const stacked = useLargeText();
  return <Button compact style={[styles.button, stacked && styles.grow]} {...props} />;
}

function showAllClasses({ outline }: OpenClass): void {
  router.dismissTo(`/discipline/${outline.disciplineId}`);
}

export const TroublePanel = observer(function TroublePanel(props: {
  opened: OpenClass;
  trouble: Trouble;
}) {
  const { opened, trouble } = props;
  const { account, downloads } = useEngine();
  const hasCopy = downloads.playsOffline(opened.outline.id);
  const offersCopy = hasCopy && trouble.kind !== 'download-broken';
  if (!account.enrolled && !offersCopy) {
    return (
      <Panel role="alert" title={ENROLMENT_ENDED} message="Only downloaded classes still play.">
        <Offer label="All classes" onPress={() => showAllClasses(opened)} />
      </Panel>
    );
  }
  return (
    <Panel
      role="alert"
      title="Couldn't load the class"
      message={offersCopy ? 'The stream stopped, but you have it downloaded.' : explain(trouble)}
    >
      {offersCopy && (
        <Offer label="Play downloaded copy" onPress={() => opened.transport.retry('download')} />
      )}
      {account.enrolled && (
        <Offer
          label="Retry"
          icon="refresh"
          variant={offersCopy ? 'soft' : 'primary'}
          onPress={() => opened.transport.retry('stream')}
        />
      )}
    </Panel>
  );
});

export const EndingPanel = observer(function EndingPanel(props: {
  opened: OpenClass;
  ending: Ending;
}) {
  const { opened, ending } = props;
  const { enrolled } = useEngine().account;
  const { skipped, next } = ending;
  const playFrom = (positionSec: number) => () => {
    opened.transport.seekTo(positionSec);
    opened.transport.play();
  };
  return (
    <Panel role="status" {...describeEnding(ending, enrolled)}>
      {skipped ? (
        <Offer label="Watch skipped part" onPress={playFrom(skipped[0])} />
      ) : (
        <Offer label="Watch again" variant="soft" onPress={playFrom(0)} />
      )}
      {next?.available ? (
        <Offer
          label="Next class"
          variant={skipped ? 'soft' : 'primary'}
          onPress={() => router.replace(`/class/${next.outline.id}`)}
        />
      ) : (
        <Offer
          label="All classes"
          variant={skipped ? 'soft' : 'primary'}
          onPress={() => showAllClasses(opened)}
        />
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
  // Clear of the back button.
  words: { gap: space.xs, paddingHorizontal: size.target - space.md },
  button: { maxWidth: '100%' },
  grow: { flexGrow: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
