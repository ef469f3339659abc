import type { KeyboardEvent, MouseEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type * as Native from './press-target';

const PRESS_KEYS = ['Enter', ' '];

/**
 * The browser dims it, through `data-pressable` in index.html. `Pressable` would have React draw
 * it again for hover, focus and release, all between the tap and what the tap opens.
 */
export const PressTarget: typeof Native.PressTarget = ({ onPress, disabled, style, ...rest }) => {
  function press(event: MouseEvent | KeyboardEvent): void {
    event.stopPropagation();
    onPress?.();
  }

  function pressByKey(event: KeyboardEvent): void {
    // A button element turns these keys into a click by itself.
    if (rest.role === 'button' || event.repeat || !PRESS_KEYS.includes(event.key)) return;
    event.preventDefault();
    press(event);
  }

  const enabled: object = { dataSet: { pressable: true }, onClick: press, onKeyDown: pressByKey };
  return (
    <View
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      {...(disabled ? null : enabled)}
      {...rest}
      style={[!disabled && styles.enabled, style]}
    />
  );
};

const styles = StyleSheet.create({ enabled: { cursor: 'pointer' } });
