import type { Ending, OpenClass, Trouble } from '@lectern/offline/playback';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEngine } from '@/shell';
import { Button, type ButtonProps, formatClock, size, space, Text } from '@/ui';
import { explain } from './words';

interface PanelProps {
  title: string;
  message?: string;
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
        {Boolean(message) && (
          <Text variant="caption" center>
            {message}
          </Text>
        )}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

function Offer(props: ButtonProps): ReactElement {
  return <Button compact style={styles.button} {...props} />;
}

export const TroublePanel = observer(function TroublePanel(props: {
  opened: OpenClass;
  trouble: Trouble;
}) {
  const { opened, trouble } = props;
  const hasCopy = useEngine().downloads.playsOffline(opened.outline.id);
  const offersCopy = hasCopy && trouble.kind !== 'download-broken';
  return (
    <Panel
      role="alert"
      title="Couldn't load the class"
      message={offersCopy ? 'The stream stopped, but you have it downloaded.' : explain(trouble)}
    >
      {offersCopy && (
        <Offer label="Play downloaded copy" onPress={() => opened.transport.retry('download')} />
      )}
      <Offer
        label="Retry"
        icon="refresh"
        variant={offersCopy ? 'soft' : 'primary'}
        onPress={() => opened.transport.retry('stream')}
      />
    </Panel>
  );
});

function describeEnding({ skipped, next }: Ending): string {
  const gap = skipped && `You skipped ${formatClock(skipped[0])} to ${formatClock(skipped[1])}.`;
  if (!next) return gap ?? 'That was the last class of the course.';
  if (next.available) return gap ?? `Next: ${next.outline.title}`;
  const unavailable = `The next class, ${next.outline.title}, isn't downloaded. Go online to watch it.`;
  return gap ? `${gap} ${unavailable}` : unavailable;
}

export function EndingPanel(props: { opened: OpenClass; ending: Ending }): ReactElement {
  const { opened, ending } = props;
  const { skipped, next } = ending;
  const playFrom = (positionSec: number) => () => {
    opened.transport.seekTo(positionSec);
    opened.transport.play();
  };
  return (
    <Panel
      role="status"
      title={skipped ? 'Not complete yet' : 'Class complete'}
      message={describeEnding(ending)}
    >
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
          onPress={() => router.dismissTo(`/discipline/${opened.outline.disciplineId}`)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
  // Clear of the back button.
  words: { gap: space.xs, paddingHorizontal: size.target - space.md },
  button: { maxWidth: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
