import { type Level, levelSchema } from '@lectern/domain';
import { memo, type ReactElement } from 'react';
import { formatCount, formatLevel, Segmented } from '@/ui';

interface LevelChoiceProps {
  level: Level | null;
  /** Null while they are not known. */
  counts: Record<Level, number> | null;
  onChange: (changes: { level: Level | null }) => void;
}

export const LevelChoice = memo(function LevelChoice(props: LevelChoiceProps): ReactElement {
  const { level, counts, onChange } = props;
  const options = [null, ...levelSchema.options].map((value) => {
    const count = counts && (value ? counts[value] : counts.undergraduate + counts.postgraduate);
    const label = value ? formatLevel(value) : 'All';
    return { value, label, detail: count === null ? '…' : formatCount(count) };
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
