import { useState } from 'react';
import type { TextInputProps, TextStyle } from 'react-native';
import { scalable } from '../theme/text-size';
import { size } from '../theme/tokens';
import { fonts } from '../theme/typography';

/** A text input inside a frame. The frame shows focus, so the browser's own ring is off. */
export const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: size.target,
  padding: 0,
  fontFamily: fonts.regular,
  fontSize: scalable(16),
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const satisfies TextStyle;

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Tracks whether an input has focus, and still calls the handlers that it was given. */
export function useFocus(given: FocusHandlers): { focused: boolean; handlers: FocusHandlers } {
  const [focused, setFocused] = useState(false);
  return {
    focused,
    handlers: {
      onFocus(event) {
        setFocused(true);
        given.onFocus?.(event);
      },
      onBlur(event) {
        setFocused(false);
        given.onBlur?.(event);
      },
    },
  };
}
