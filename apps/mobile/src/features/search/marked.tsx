import { markRanges, type Marks } from '@lectern/offline/search';
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { makeStyles } from '@/ui';

/** A text with the words that matched a search marked. It goes inside a `Text`. */
export function Marked({ text, marks }: { text: string; marks: Marks }): ReactElement {
  const styles = useStyles();
  const parts: ReactNode[] = [];
  let shown = 0;
  for (const [start, end] of markRanges(text, marks)) {
    parts.push(
      text.slice(shown, start),
      <Text key={parts.length} testID="match" style={styles.mark}>
        {text.slice(start, end)}
      </Text>,
    );
    shown = end;
  }
  return (
    <>
      {parts}
      {text.slice(shown)}
    </>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  mark: { color: tints.brand.ink, backgroundColor: tints.brand.fill, borderRadius: 4 },
}));
