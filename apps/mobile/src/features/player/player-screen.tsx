import type { ClassOutline } from '@lectern/domain';
import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CoursePending } from '@/features/course';
import { holdFullscreen } from '@/platform/fullscreen';
import { useEngine } from '@/shell';
import { goBack, makeStyles, Screen, StateView } from '@/ui';
import { Details } from './details';
import { Stage } from './stage';
import { useOpenClass } from './use-open-class';

/** A window that is wider than high and lower than this is a phone on its side. */
const LOW_WINDOW = 500;
/** On iOS a drag along the seek bar would otherwise also swipe the screen away. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

function Player({ outline, atSec }: { outline: ClassOutline; atSec?: number }): ReactElement {
  const styles = useStyles();
  const showing = useOpenClass(outline, atSec);
  const focused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const [wantsFullscreen, setFullscreen] = useState(false);
  const fullscreen = wantsFullscreen && focused;
  const filling = fullscreen || (width > height && height < LOW_WINDOW);
  useEffect(() => {
    if (fullscreen) return holdFullscreen(() => setFullscreen(false));
  }, [fullscreen]);

  const onBack = (): void =>
    fullscreen ? setFullscreen(false) : goBack(`/discipline/${outline.disciplineId}`);
  return (
    <View style={styles.screen}>
      <Stack.Screen options={EDGE_SWIPE_ONLY} />
      {focused && <StatusBar style="light" hidden={filling} />}
      {showing && (
        <>
          <Stage {...showing} {...{ filling, fullscreen, onBack }} onFullscreen={setFullscreen} />
          <View style={filling ? styles.hidden : styles.fill}>
            <Details opened={showing.opened} />
          </View>
        </>
      )}
    </View>
  );
}

export interface PlayerScreenProps {
  classId: string;
  /** Opens at this second instead of where the class was left. */
  atSec?: number;
}

export const PlayerScreen = observer(function PlayerScreen({ classId, atSec }: PlayerScreenProps) {
  const { course } = useEngine();
  const outline = course.classById(classId);
  if (outline) return <Player key={`${classId} ${atSec}`} outline={outline} atSec={atSec} />;
  return (
    <Screen back>
      {course.outline ? (
        <StateView
          kind="empty"
          title="This class isn't in your course"
          message="Your college may have withdrawn it. Anything you watched is kept."
          action={{ label: 'Go back', onPress: () => goBack('/course') }}
        />
      ) : (
        <CoursePending />
      )}
    </Screen>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  hidden: { display: 'none' },
}));
