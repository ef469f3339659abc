import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, size, space, ThemeScope, useLargeText, useTheme } from '@/ui';
import { Caption } from './caption';
import { Controls } from './controls';
import { Notices } from './notices';
import { EndingPanel, TroublePanel } from './panels';
import type { Showing } from './showing';
import { SpeedSheet } from './speed-sheet';
import { useFadingControls } from './use-fading-controls';

/** Dark enough for white controls over a white slide. */
const SHADE = 'rgba(2, 6, 23, 0.68)';

interface StageProps extends Showing {
  /** Whether it has the whole window, by choice or because the phone lies on its side. */
  filling: boolean;
  fullscreen: boolean;
  onFullscreen: (fullscreen: boolean) => void;
  onBack: () => void;
}

/** The picture, with the controls or a message over it. */
export const Stage = observer(function Stage(props: StageProps) {
  const { opened, video, filling, fullscreen, onFullscreen } = props;
  const { phase, feed } = opened.transport;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [choosingSpeed, setChoosingSpeed] = useState(false);
  const controls = useFadingControls(phase !== 'playing' || choosingSpeed);
  const { wake, hide } = controls;
  // Large captions would cover the whole of a small picture.
  const captionsBelow = useLargeText() && !filling;

  const panel =
    feed.state.kind === 'failed' ? (
      <TroublePanel opened={opened} trouble={feed.state.trouble} />
    ) : (
      opened.ending && <EndingPanel opened={opened} ending={opened.ending} />
    );
  const shown = controls.shown || Boolean(panel);
  const height = Math.min((window.width * 9) / 16, window.height / 2);
  const frame = filling ? styles.fill : { minHeight: height, maxHeight: window.height * 0.7 };
  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: filling ? insets.bottom : 0,
    paddingTop: insets.top,
  };

  return (
    <View
      style={[{ backgroundColor: colors.stage }, safeArea, filling ? styles.fill : styles.shrink]}
    >
      <ThemeScope scheme="dark">
        <View style={frame} onFocus={wake}>
          {video.picture}
          <View
            testID="picture"
            style={[
              StyleSheet.absoluteFill,
              shown && { backgroundColor: panel ? colors.stage : SHADE },
            ]}
            onStartShouldSetResponder={() => true}
            onResponderRelease={shown ? hide : wake}
          />
          {/* It answers even when faded: a tap in that corner can mean nothing else. */}
          <IconButton
            icon="chevron-back"
            label="Back"
            tone="onPrimary"
            onPress={props.onBack}
            style={[styles.back, !shown && styles.faded]}
          />
          {panel ? (
            <ScrollView contentContainerStyle={styles.grow} style={styles.grow}>
              {panel}
            </ScrollView>
          ) : (
            <>
              {!captionsBelow && (
                <Caption opened={opened} large={filling} place={shown ? 'raised' : 'over'} />
              )}
              <View style={[styles.controls, !shown && styles.away]}>
                <Controls
                  {...{ opened, video, fullscreen, onFullscreen }}
                  onSpeed={() => setChoosingSpeed(true)}
                  onUse={wake}
                />
              </View>
            </>
          )}
        </View>
        {captionsBelow && !panel && <Caption opened={opened} place="below" />}
        <Notices opened={opened} />
      </ThemeScope>
      {choosingSpeed && <SpeedSheet onClose={() => setChoosingSpeed(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  back: { position: 'absolute', zIndex: 1, top: space.xs, left: space.xs, height: size.target },
  controls: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingTop: space.xs,
    pointerEvents: 'box-none',
  },
  faded: { opacity: 0 },
  away: { opacity: 0, pointerEvents: 'none' },
});
