import { timeOfDaySchema } from '@lectern/domain';
import { type ReactElement, useState } from 'react';
import { fonts, radius, scalable, size, space, useTheme } from '@/ui';
import type { TimePickerProps } from './time-picker';

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { scheme, tints } = useTheme();
  // While the student types, the saved value lags behind and must not replace theirs.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        if (timeOfDaySchema.safeParse(target.value).success) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      style={{
        boxSizing: 'border-box',
        minHeight: size.target,
        paddingInline: space.md,
        border: 0,
        borderRadius: radius.md,
        fontFamily: fonts.semibold,
        fontSize: scalable(15),
        color: tints.brand.ink,
        backgroundColor: tints.brand.fill,
        colorScheme: scheme,
      }}
    />
  );
}
