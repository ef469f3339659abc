import type { OpenClass } from '@lectern/offline/playback';
import { observer } from 'mobx-react-lite';
import { ActivityIndicator, View } from 'react-native';
import type { Video } from '@/platform/video';
import { useEngine } from '@/shell';
import {
  IconButton,
  Icon,
  makeStyles,
  radius,
  showToast,
  space,
  Text,
  Touchable,
  useTheme,
} from '@/ui';
import { SeekBar, STEP_SEC } from './seek-bar';
import { formatSpeed } from './words';

export interface ControlsProps {
  opened: OpenClass;
  video: Video;
  fullscreen: boolean;
  onFullscreen: (fullscreen: boolean) => void;
  onSpeed: () => void;
  /** Called at each use of a control. */
  onUse: () => void;
}

/** Everything over the picture but the way back. */
export const Controls = observer(function Controls(props: ControlsProps) {
  const { opened, video, fullscreen, onUse } = props;
  const { transport } = opened;
  const { preferences } = useEngine().playback;
  const styles = useStyles();
  const { colors } = useTheme();
  const using = (act: () => void) => () => {
    act();
    onUse();
  };
  const float = (): void => {
    video.float().catch(() => showToast("Picture in picture isn't available right now."));
  };
  const { wantsToPlay } = transport;

  return (
    <>
      <View style={styles.tools}>
        <Touchable
          aria-label={`Speed, ${formatSpeed(preferences.speed)}`}
          onPress={props.onSpeed}
          style={styles.tool}
        >
          <Text variant="label" tone="onPrimary" maxFontSizeMultiplier={1.5}>
            {formatSpeed(preferences.speed)}
          </Text>
        </Touchable>
        {opened.material.content?.captions.length !== 0 && (
          <IconButton
            icon={preferences.captions ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'}
            label={preferences.captions ? 'Hide captions' : 'Show captions'}
            size={22}
            tone={preferences.captions ? 'brand' : 'onPrimary'}
            onPress={using(() => preferences.setCaptions(!preferences.captions))}
          />
        )}
        {video.canFloat && (
          <Touchable aria-label="Picture in picture" onPress={using(float)} style={styles.tool}>
            <View style={styles.floatIcon}>
              <View style={styles.floatWindow} />
            </View>
          </Touchable>
        )}
        <IconButton
          icon={fullscreen ? 'contract' : 'expand'}
          label={fullscreen ? 'Leave fullscreen' : 'Fullscreen'}
          size={22}
          tone="onPrimary"
          onPress={using(() => props.onFullscreen(!fullscreen))}
        />
      </View>
      <View style={styles.transport}>
        <IconButton
          icon="play-back"
          label={`Back ${STEP_SEC} seconds`}
          size={28}
          tone="onPrimary"
          onPress={using(() => transport.seekBy(-STEP_SEC))}
          style={styles.skip}
        />
        <Touchable
          aria-label={wantsToPlay ? 'Pause' : 'Play'}
          aria-busy={transport.phase === 'loading'}
          onPress={using(() => (wantsToPlay ? transport.pause() : transport.play()))}
          style={styles.play}
        >
          {transport.phase === 'loading' ? (
            <ActivityIndicator aria-hidden size="large" color={colors.onPrimary} />
          ) : (
            <Icon name={wantsToPlay ? 'pause' : 'play'} size={46} tone="onPrimary" />
          )}
        </Touchable>
        <IconButton
          icon="play-forward"
          label={`Forward ${STEP_SEC} seconds`}
          size={28}
          tone="onPrimary"
          onPress={using(() => transport.seekBy(STEP_SEC))}
          style={styles.skip}
        />
      </View>
      <SeekBar opened={opened} onUse={onUse} />
    </>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  tools: { flexDirection: 'row', alignSelf: 'flex-end', paddingRight: space.xs },
  tool: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
  transport: { flexDirection: 'row', alignSelf: 'center', alignItems: 'center', gap: space.xl },
  skip: { width: 56, height: 56 },
  play: {
    width: 64,
    height: 64,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The icon set has none for picture in picture.
  floatIcon: {
    width: 22,
    height: 17,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 2,
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: colors.onPrimary,
  },
  floatWindow: { width: 8, height: 6, borderRadius: 1.5, backgroundColor: colors.onPrimary },
}));
