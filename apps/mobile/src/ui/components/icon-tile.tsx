import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { cachedStyle, fillOf } from '../theme/cached-styles';
import { useTheme } from '../theme/theme-context';
import type { Tint } from '../theme/themes';
import { fonts } from '../theme/typography';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface IconTileProps {
  icon?: IconName;
  /** A number or a letter, shown when there is no icon. */
  text?: string | number;
  tint?: Tint;
  size?: number;
}

/** The rounded square that leads a row or a tile. Screen readers skip it. */
export const IconTile = memo(function IconTile(props: IconTileProps): ReactElement {
  const { icon, text, tint = 'brand', size = 40 } = props;
  const { fill, ink } = useTheme().tints[tint];
  return (
    <View aria-hidden style={[tileOf(size), fillOf(fill)]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={ink} />
      ) : (
        <Text allowFontScaling={false} color={ink} style={letteringOf(size)}>
          {String(text)}
        </Text>
      )}
    </View>
  );
});

const tileOf = cachedStyle((size: number) => ({
  width: size,
  height: size,
  borderRadius: size * 0.32,
  alignItems: 'center',
  justifyContent: 'center',
}));

// The tile keeps its size at large text sizes, so what it holds must too.
const letteringOf = cachedStyle((size: number) => ({
  fontFamily: fonts.semibold,
  fontSize: size * 0.4,
  lineHeight: size * 0.6,
}));
