import { type Level, levelSchema } from '@lectern/domain';
import { memo, type ReactElement } from 'react';
import { formatCount, formatLevel, LARGE_TEXT, Segmented, useTextScale } from '@/ui';

interface LevelChoiceProps {
  level: Level | null;
  /** Null while they are not known. */
  counts: Record<Level, number> | null;
  onChange: (changes: { level: Level | null }) => void;
}

export const LevelChoice = memo(function LevelChoice(props: LevelChoiceProps): ReactElement {
  const { level, counts, onChange } = props;
  // At large text sizes the segments stack, and each then has room for its count.
  const separator = useTextScale() > LARGE_TEXT ? ' ' : '\n';
  const options = [null, ...levelSchema.options].map((value) => {
    const count = counts && (value ? counts[value] : counts.undergraduate + counts.postgraduate);
    const name = value ? formatLevel(value) : 'All';
    return { value, label: name + separator + (count === null ? '…' : formatCount(count)) };
  });
  return (
    <Segmented
      label="Level"
      value={level}
      options={options}
      onChange={(chosen) => onChange({ level: chosen })}
    />
  );
});
