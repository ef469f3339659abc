import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Out of reach of taps, keyboards and screen readers. */
const COVERED: object =
  Platform.OS === 'web' ? { inert: true } : { 'aria-hidden': true, pointerEvents: 'none' };

interface TabSceneProps {
  shown: boolean;
  /** The router's tab. Covering it restyles all that it holds, so that waits for the router. */
  focused: boolean;
  children: ReactNode;
}

/** One tab's screens. A hidden tab keeps its layout, so its lists keep their place. */
export function TabScene({ shown, focused, children }: TabSceneProps): ReactElement {
  return (
    <View
      collapsable={false}
      {...(shown || focused ? null : COVERED)}
      style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
