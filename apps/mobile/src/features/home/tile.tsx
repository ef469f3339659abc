import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, type IconName, IconTile, Text, type Tint, useIsNarrow, useTextScale } from '@/ui';

interface TileProps {
  icon: IconName;
  tint: Tint;
  title: string;
  caption: string;
  /** What a screen reader says first, where only the icon tells what the figure counts. */
  subject?: string;
  onPress: () => void;
}

/** One of Home's bento tiles. They stand two to a row, or one at large text sizes. */
export function Tile({ icon, tint, title, caption, subject, onPress }: TileProps): ReactElement {
  const stacked = useTextScale() > 1.2;
  const narrow = useIsNarrow();
  return (
    <Card
      aria-label={subject && `${subject}: ${title}, ${caption}`}
      onPress={onPress}
      style={stacked ? styles.whole : styles.half}
    >
      <IconTile icon={icon} tint={tint} />
      <View>
        <Text variant={narrow ? 'heading' : 'title'}>{title}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%', paddingRight: 10 },
  whole: { flexBasis: '100%' },
});
