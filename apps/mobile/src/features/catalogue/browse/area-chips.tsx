import type { AreaCount } from '@lectern/offline/catalogue';
import { memo, type ReactElement } from 'react';
import { Chip, ChipRow, formatCount, plural } from '@/ui';

/** Up to this many areas all get a chip. Beyond it, the largest do and a sheet has the rest. */
const CHIPS = 8;
const NAME_CHARACTERS = 26;

interface AreaChipsProps {
  areas: AreaCount[];
  chosen: readonly string[];
  onToggle: (name: string) => void;
  onShowAll: () => void;
}

/** A tap never moves a chip, since an area's count does not depend on which areas are chosen. */
function chipsFor(areas: AreaCount[], chosen: readonly string[]): AreaCount[] {
  const standing =
    areas.length <= CHIPS
      ? areas
      : areas
          .filter(({ count }) => count > 0)
          .sort((a, b) => b.count - a.count)
          .slice(0, CHIPS);
  const others = chosen
    .filter((name) => !standing.some((area) => area.name === name))
    .map((name) => areas.find((area) => area.name === name) ?? { name, count: 0 });
  return [...others.slice(0, CHIPS), ...standing];
}

function shortened(name: string): string {
  const letters = Array.from(name);
  if (letters.length <= NAME_CHARACTERS) return name;
  return `${letters
    .slice(0, NAME_CHARACTERS - 1)
    .join('')
    .trimEnd()}…`;
}

export const AreaChips = memo(function AreaChips(props: AreaChipsProps): ReactElement {
  const { areas, chosen, onToggle, onShowAll } = props;
  return (
    <ChipRow>
      {areas.length > CHIPS && (
        <Chip
          icon="options-outline"
          label={chosen.length > 0 ? `Areas · ${formatCount(chosen.length)}` : 'All areas'}
          aria-label={chosen.length > 0 ? `Areas, ${chosen.length} chosen` : undefined}
          onPress={onShowAll}
        />
      )}
      {chipsFor(areas, chosen).map(({ name, count }, place) => (
        // Keyed by place, so that typing relabels the chips and mounts none.
        <Chip
          key={place}
          label={`${shortened(name)} ${formatCount(count)}`}
          aria-label={`${name}, ${plural(count, 'course')}`}
          selected={chosen.includes(name)}
          onPress={() => onToggle(name)}
        />
      ))}
    </ChipRow>
  );
});
