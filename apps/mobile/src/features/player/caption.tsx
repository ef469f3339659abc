import type { OpenClass } from '@lectern/offline/playback';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useEngine } from '@/shell';
import { radius, size, space, Text, useTextScale } from '@/ui';

const LINES_BELOW = 3;
const LINE_HEIGHT = 20;

interface CaptionProps {
  opened: OpenClass;
  /** Over the picture, over it and clear of the seek bar, or in a strip under it. */
  place: 'over' | 'raised' | 'below';
  large?: boolean;
}

/** Drawn by the app, because expo-video takes no caption file. */
export const Caption = observer(function Caption({ opened, place, large }: CaptionProps) {
  const { preferences } = useEngine().playback;
  const textScale = useTextScale();
  if (!preferences.captions || !opened.material.content?.captions.length) return null;
  // The strip keeps its height between captions, so that the page under it stands still.
  const strip = { minHeight: LINES_BELOW * LINE_HEIGHT * textScale + space.sm };
  return (
    <View style={[styles.frame, place === 'below' ? strip : [styles.over, styles[place]]]}>
      {Boolean(opened.caption) && (
        <Text
          testID="caption"
          variant={large ? 'body' : 'caption'}
          tone="onPrimary"
          center
          style={styles.caption}
        >
          {opened.caption}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  over: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
  raised: { bottom: size.target - space.sm },
  caption: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: 'rgba(2, 6, 23, 0.85)',
  },
});
