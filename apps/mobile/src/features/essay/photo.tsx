import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Image, type ImageURISource, View } from 'react-native';
import { IconTile, makeStyles, radius, space, Text } from '@/ui';

interface PhotoProps {
  label: string;
  /** Called again only when it changes. */
  load: () => Promise<ImageURISource>;
  /** A control in the corner. */
  children?: ReactNode;
}

export function Photo({ label, load, children }: PhotoProps): ReactElement {
  const styles = useStyles();
  const [source, setSource] = useState<ImageURISource | 'missing' | null>(null);
  useEffect(() => {
    load().then(setSource, () => setSource('missing'));
  }, [load]);

  return (
    <View style={styles.frame}>
      {source === 'missing' && (
        <View style={styles.missing}>
          <IconTile icon="image-outline" tint="neutral" />
          <Text variant="caption" tone="muted" center>
            {label} shows when you're online.
          </Text>
        </View>
      )}
      {source && source !== 'missing' && (
        <Image
          accessible
          aria-label={label}
          source={source}
          resizeMode="contain"
          onError={() => setSource('missing')}
          style={styles.picture}
        />
      )}
      {Boolean(children) && <View style={styles.corner}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    minHeight: 220,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  picture: { width: '100%', height: 220 },
  missing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  corner: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
}));
