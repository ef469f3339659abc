import type { OpenClass } from '@lectern/offline/playback';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useEngine } from '@/shell';
import { Banner, formatClock, IconButton, size, space } from '@/ui';
import { SAVE_FAILED } from './words';

/** The most of the window's height that notices take. Beyond it they scroll. */
const MOST_HEIGHT = 0.4;

/** What the student should know while the class plays on. It stays in view in fullscreen too. */
export const Notices = observer(function Notices({ opened }: { opened: OpenClass }) {
  const { saver } = useEngine().playback;
  const maxHeight = useWindowDimensions().height * MOST_HEIGHT;
  const { positionElsewhere } = opened;
  if (!saver.failed && positionElsewhere === null) return null;
  return (
    <ScrollView style={[styles.strip, { maxHeight }]} contentContainerStyle={styles.column}>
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
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  offer: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  fill: { flex: 1 },
});
