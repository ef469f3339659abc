import type { OpenClass } from '@lectern/offline/playback';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useEngine } from '@/shell';
import { Banner, formatClock, IconButton, space } from '@/ui';
import { SAVE_FAILED } from './words';

/** What the student should know while the class plays on. */
export const Notices = observer(function Notices({ opened }: { opened: OpenClass }) {
  const { saver } = useEngine().playback;
  const { positionElsewhere } = opened;
  return (
    <>
      {saver.failed && (
        <Banner
          tint="danger"
          message={SAVE_FAILED}
          action={{ label: 'Try again', onPress: () => void saver.flush() }}
        />
      )}
      {positionElsewhere !== null && (
        <View style={styles.offer}>
          <View style={styles.fill}>
            <Banner
              tint="brand"
              icon="phone-portrait-outline"
              message={`You stopped at ${formatClock(positionElsewhere)} on another device.`}
              action={{
                label: `Go to ${formatClock(positionElsewhere)}`,
                onPress: () => opened.answerOffer(true),
              }}
            />
          </View>
          <IconButton
            icon="close"
            label="Stay here"
            tone="muted"
            onPress={() => opened.answerOffer(false)}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  fill: { flex: 1 },
});
