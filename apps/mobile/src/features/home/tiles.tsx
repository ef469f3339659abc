import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeCount } from '@/features/course';
import { useEngine } from '@/shell';
import { space } from '@/ui';
import { Tile } from './tile';

export function Tiles(): ReactElement {
  return (
    <View style={styles.tiles}>
      <ProgressTile />
    </View>
  );
}

const ProgressTile = observer(function ProgressTile(): ReactElement {
  const { overall } = useEngine().progress;
  return (
    <Tile
      icon="stats-chart"
      tint="brand"
      subject="Progress"
      title={`${overall.percent}%`}
      caption={describeCount(overall)}
      onPress={() => router.push('/progress')}
    />
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
