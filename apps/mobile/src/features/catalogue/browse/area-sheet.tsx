import type { AreaCount } from '@lectern/offline/catalogue';
import type { Marks } from '@lectern/offline/search';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marked, type Searchable, useSearch } from '@/features/search';
import {
  Button,
  formatCount,
  Icon,
  List,
  plural,
  SearchField,
  Sheet,
  space,
  StateView,
  Text,
  Touchable,
} from '@/ui';

const AREAS: Searchable<AreaCount> = { keyOf: ({ name }) => name, fieldsOf: ({ name }) => [name] };

interface AreaSheetProps {
  areas: AreaCount[];
  chosen: readonly string[];
  /** How many courses the choices give. */
  shown: number;
  onToggle: (name: string) => void;
  onClear: () => void;
  onClose: () => void;
}

/** Every area, searchable. It is mounted only while it is open. */
export function AreaSheet(props: AreaSheetProps): ReactElement {
  const { chosen, onToggle, onClose } = props;
  const [query, setQuery] = useState('');
  // The order is fixed on opening, so that no row moves from under a finger.
  const [chosenAtFirst] = useState(() => new Set(chosen));
  const areas = useMemo(() => {
    const rankOf = ({ name, count }: AreaCount): number =>
      chosenAtFirst.has(name) ? 0 : count > 0 ? 1 : 2;
    return [0, 1, 2].flatMap((rank) => props.areas.filter((area) => rankOf(area) === rank));
  }, [props.areas, chosenAtFirst]);
  const { documents, marks, preparing, prepare } = useSearch(areas, AREAS, query);

  const footer = (
    <View style={styles.buttons}>
      {chosen.length > 0 && (
        <Button label="Clear areas" variant="soft" onPress={props.onClear} style={styles.button} />
      )}
      <Button
        label={`Show ${plural(props.shown, 'course')}`}
        onPress={onClose}
        style={styles.button}
      />
    </View>
  );
  const empty = preparing ? (
    <StateView kind="loading" />
  ) : (
    <StateView kind="empty" icon="search" title="No such area" message="Try fewer letters." />
  );
  return (
    <Sheet visible scroll={false} title="Areas" footer={footer} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          placeholder="Search areas"
          value={query}
          onChangeText={setQuery}
          onFocus={prepare}
        />
      </View>
      <List
        view={query}
        data={documents}
        keyExtractor={AREAS.keyOf}
        empty={empty}
        renderItem={(area) => (
          <AreaRow {...{ area, marks, onToggle }} checked={chosen.includes(area.name)} />
        )}
      />
    </Sheet>
  );
}

interface AreaRowProps {
  area: AreaCount;
  checked: boolean;
  marks: Marks;
  onToggle: (name: string) => void;
}

function AreaRow({ area, checked, marks, onToggle }: AreaRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={`${area.name}, ${plural(area.count, 'course')}`}
      onPress={() => onToggle(area.name)}
      style={styles.row}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        tone={checked ? 'brand' : 'muted'}
      />
      <Text tone={area.count > 0 ? 'text' : 'muted'} style={styles.name}>
        <Marked text={area.name} marks={marks} />
      </Text>
      <Text variant="caption" tone="muted">
        {formatCount(area.count)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1, minWidth: 0 },
});
