import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

export interface PressTargetProps extends ViewProps {
  onPress?: () => void;
  disabled?: boolean;
}

/** A view that takes a press and dims under it. */
export function PressTarget({ style, ...rest }: PressTargetProps): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
