import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Icon,
  IconTile,
  makeStyles,
  radius,
  space,
  Text,
  Touchable,
  useLargeText,
  useTheme,
} from '@/ui';
import { QuestionText } from './question-text';

/** Explanations name the options by these letters. */
export function letterOf(index: number): string {
  return 'ABCDE'.charAt(index);
}

interface OptionRowProps {
  index: number;
  text: string;
  chosen: boolean;
  /** Null until the answer is graded. */
  correct: boolean | null;
  onPress: () => void;
}

export function OptionRow({ index, text, chosen, correct, onPress }: OptionRowProps): ReactElement {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const tileSize = useLargeText() ? 48 : 34;
  const graded = correct !== null;
  const marked = correct === true || (graded && chosen);
  const tint = marked && !correct ? 'danger' : 'brand';
  const { fill, ink } = tints[tint];
  const verdict = chosen ? 'Your answer' : 'Correct answer';
  const label = `${letterOf(index)}. ${text.replaceAll('`', '')}`;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={marked ? `${label}. ${verdict}` : label}
      disabled={graded}
      onPress={onPress}
      style={[
        styles.option,
        (chosen || marked) && { borderColor: colors[tint] },
        marked && { backgroundColor: fill },
      ]}
    >
      <IconTile text={letterOf(index)} tint={chosen || marked ? tint : 'neutral'} size={tileSize} />
      <View style={styles.words}>
        <QuestionText wrap text={text} color={marked ? ink : undefined} />
        {marked && (
          <Text variant="small" color={ink}>
            {verdict}
          </Text>
        )}
      </View>
      {marked && <Icon name={correct ? 'checkmark-circle' : 'close-circle'} color={ink} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
    // A graded option takes no taps, but is still there to be read.
    opacity: 1,
  },
  words: { flex: 1 },
}));
