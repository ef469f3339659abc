import { type ReactElement, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { fonts, makeStyles, radius, scalable, space, Text, type TextVariant } from '@/ui';
import { blocksOf, type Span } from './text-blocks';

interface QuestionTextProps {
  text: string;
  variant?: TextVariant;
  /** The ink of the tint that the text stands on. */
  color?: string;
  /** Wraps long lines of code, for text inside a control, which cannot hold a scrolling area. */
  wrap?: boolean;
}

/** A stem, option or explanation as the teacher wrote it, with its code monospaced. */
export function QuestionText({ text, variant, color, wrap }: QuestionTextProps): ReactElement {
  const styles = useStyles();
  const blocks = useMemo(() => blocksOf(text), [text]);
  const renderSpan = (span: Span, index: number): ReactElement | string => {
    if (!span.code) return span.text;
    return (
      <Text key={index} style={[styles.mono, !wrap && styles.inline]}>
        {span.text}
      </Text>
    );
  };
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => {
        if (block.kind === 'code' && !wrap) return <CodeBlock key={index} code={block.text} />;
        const spans = block.kind === 'prose' ? block.spans : [{ text: block.text, code: true }];
        return (
          <Text key={index} variant={variant} color={color}>
            {spans.map(renderSpan)}
          </Text>
        );
      })}
    </View>
  );
}

function CodeBlock({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      // A keyboard can scroll only what it can focus.
      tabIndex={0}
      testID="code-block"
      style={styles.block}
      contentContainerStyle={styles.blockContent}
    >
      <Text style={[styles.mono, styles.blockText]}>{code}</Text>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  blocks: { gap: space.md },
  mono: { fontFamily: fonts.mono, fontSize: scalable(15) },
  inline: { backgroundColor: tints.neutral.fill, borderRadius: space.xs },
  block: { flexGrow: 0, borderRadius: radius.md, backgroundColor: tints.neutral.fill },
  blockContent: { padding: space.md },
  blockText: { fontSize: scalable(13), lineHeight: scalable(20) },
}));
