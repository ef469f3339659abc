import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
export function IconTile({ icon, text, tint = 'brand', size = 40 }: IconTileProps): ReactElement {
  const { fill, ink } = useTheme().tints[tint];
  const box = { width: size, height: size, borderRadius: size * 0.32, backgroundColor: fill };
  // The tile keeps its size at large text sizes, so what it holds must too.
  const lettering = { fontSize: size * 0.4, lineHeight: size * 0.6 };
  return (
    <View aria-hidden style={[styles.tile, box]}>
      {icon ? (
        <Icon name={icon} size={size / 2} color={ink} />
      ) : (
        <Text allowFontScaling={false} color={ink} style={[styles.text, lettering]}>
          {String(text)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  text: { fontFamily: fonts.semibold },
});
