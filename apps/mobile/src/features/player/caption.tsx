import type { OpenClass } from '@lectern/offline/playback';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, Text } from '@/ui';

interface CaptionProps {
  opened: OpenClass;
  large: boolean;
  /** Lifts it over the seek bar. */
  raised: boolean;
}

/** Drawn by the app, because expo-video takes no caption file. */
export const Caption = observer(function Caption({ opened, large, raised }: CaptionProps) {
  if (!opened.caption) return null;
  return (
    <View style={[styles.place, raised && styles.raised]}>
      <Text
        testID="caption"
        variant={large ? 'body' : 'caption'}
        tone="onPrimary"
        center
        style={styles.caption}
      >
        {opened.caption}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  raised: { bottom: size.target - space.sm },
  caption: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: 'rgba(2, 6, 23, 0.85)',
  },
});
