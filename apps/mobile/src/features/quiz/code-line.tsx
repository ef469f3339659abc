import type { Marks } from '@lectern/offline/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Marked } from '@/features/search';
import { fonts, scalable, Text } from '@/ui';

/** More than a row shows. The rest would only be laid out to be cut off. */
const CHARACTERS = 80;

/** The start of a question's code, under its title in a row. */
export function CodeLine({ code, marks }: { code: string; marks?: Marks }): ReactElement {
  const start = Array.from(code).slice(0, CHARACTERS).join('');
  return (
    <Text variant="caption" tone="muted" numberOfLines={1} style={styles.code}>
      {marks ? <Marked text={start} marks={marks} /> : start}
    </Text>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: fonts.mono, fontSize: scalable(13) } });
