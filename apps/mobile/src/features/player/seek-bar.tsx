import type { OpenClass } from '@lectern/offline/playback';
import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, View, type ViewStyle } from 'react-native';
import { formatClock, makeStyles, radius, size, space, Text } from '@/ui';

export const STEP_SEC = 10;
const THUMB = 14;
const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -STEP_SEC,
  ArrowDown: -STEP_SEC,
  ArrowRight: STEP_SEC,
  ArrowUp: STEP_SEC,
  PageDown: -60,
  PageUp: 60,
  Home: -Infinity,
  End: Infinity,
};

interface SeekBarProps {
  opened: OpenClass;
  onUse: () => void;
}

function share(seconds: number, durationSec: number): ViewStyle['left'] {
  return `${(seconds / Math.max(1, durationSec)) * 100}%`;
}

const WatchedParts = observer(function WatchedParts({ opened }: { opened: OpenClass }) {
  const styles = useStyles();
  const { durationSec } = opened.outline;
  return opened.watched.map(([from, to]) => (
    <View
      key={from}
      testID="watched-part"
      style={[
        styles.watched,
        { left: share(from, durationSec), width: share(to - from, durationSec) },
      ]}
    />
  ));
});

/** The time, and a bar that shows the watched parts. A drag moves the video once, when it ends. */
export const SeekBar = observer(function SeekBar({ opened, onUse }: SeekBarProps) {
  const styles = useStyles();
  const { transport } = opened;
  const { durationSec } = opened.outline;
  const frame = useRef({ left: 0, width: 1 });
  const [dragSec, setDragSec] = useState<number | null>(null);
  const shownSec = Math.floor(dragSec ?? transport.second);

  const secondAt = ({ nativeEvent }: GestureResponderEvent): number => {
    const along = (nativeEvent.pageX - frame.current.left) / frame.current.width;
    return Math.round(Math.min(1, Math.max(0, along)) * durationSec);
  };
  const drag = (event: GestureResponderEvent): void => {
    setDragSec(secondAt(event));
    onUse();
  };
  const step = (seconds: number): void => {
    transport.seekBy(seconds);
    onUse();
  };
  // Only browsers send keys, so React Native's types leave the handler out.
  const keys: object = {
    onKeyDown: (event: KeyboardEvent) => {
      const seconds = KEY_STEPS[event.key];
      if (seconds === undefined) return;
      event.preventDefault();
      step(seconds);
    },
  };

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="small" tone="onPrimary" style={styles.clock}>
        {formatClock(shownSec)}
      </Text>
      <View
        accessible
        // iOS gives `role="slider"` no swipe gestures.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={shownSec}
        aria-valuetext={`${formatClock(shownSec)} of ${formatClock(durationSec)}`}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === 'increment' ? STEP_SEC : -STEP_SEC)
        }
        {...keys}
        onLayout={({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          frame.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          drag(event);
        }}
        onResponderMove={drag}
        onResponderRelease={(event) => {
          transport.seekTo(secondAt(event));
          setDragSec(null);
        }}
        onResponderTerminate={() => setDragSec(null)}
        style={styles.bar}
      >
        <View style={styles.track}>
          <WatchedParts opened={opened} />
        </View>
        <View
          style={[
            styles.thumb,
            dragSec !== null && styles.held,
            { left: share(shownSec, durationSec) },
          ]}
        />
      </View>
      <Text aria-hidden variant="small" tone="onPrimary" style={styles.clock}>
        {formatClock(durationSec)}
      </Text>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  clock: { fontVariant: ['tabular-nums'], userSelect: 'none' },
  bar: { flex: 1, height: size.target, justifyContent: 'center', cursor: 'pointer' },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    pointerEvents: 'none',
  },
  watched: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
    pointerEvents: 'none',
  },
  held: { transform: [{ scale: 1.4 }] },
}));
