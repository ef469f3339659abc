import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme-context';
import { radius } from '../theme/tokens';

export interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** What a screen reader calls the bar. Leave it out where nearby text gives the figure. */
  label?: string;
  /** Amber on dark green, for a bar on the primary colour. */
  onPrimary?: boolean;
}

export function ProgressBar({ percent, label, onPrimary }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const shown = Math.min(100, Math.max(0, percent || 0));
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(shown)}
      style={[styles.track, onPrimary && styles.trackOnPrimary]}
    >
      <View style={[styles.fill, onPrimary && styles.fillOnPrimary, { width: `${shown}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.sunken },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  trackOnPrimary: { backgroundColor: colors.primaryTrack },
  fillOnPrimary: { backgroundColor: colors.amber },
}));
