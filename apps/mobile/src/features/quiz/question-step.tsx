import type { ObjectiveQuestion } from '@lectern/domain';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useEngine } from '@/shell';
import { Banner, Button, Card, Icon, space, Text } from '@/ui';
import { letterOf, OptionRow } from './option-row';
import { QuestionText } from './question-text';
import { type StepFrame, StepScreen, type StepScroller } from './step-screen';
import { useSave } from './use-save';

/** How much of the options stays in view above the explanation. */
const OPTIONS_IN_VIEW = 220;
/** A longer stem is tiring to read in the weight of a heading. */
const SHORT_STEM = 200;
/** Next takes the place of Submit, where the second half of a double tap would hit it. */
const DOUBLE_TAP_MS = 300;

interface QuestionStepProps {
  question: ObjectiveQuestion;
  frame: StepFrame;
  nextLabel: string;
  onNext: (correct: boolean) => void;
  /** Shown under the explanation. */
  children?: ReactNode;
}

/** Asks one question, stores the answer, and only then grades it on screen. Key it by question. */
export function QuestionStep(props: QuestionStepProps): ReactElement {
  const { question, frame, nextLabel, onNext, children } = props;
  const { answers } = useEngine();
  const { failure, save } = useSave();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const [correct, setCorrect] = useState<boolean | null>(null);
  const scroller = useRef<StepScroller>(null);
  const stored = useRef(false);
  const revealed = useRef(false);
  const [nextArmed, setNextArmed] = useState(false);

  useEffect(() => {
    if (correct === null) return;
    const timer = setTimeout(() => setNextArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [correct]);

  const verdictOf = (right: boolean): string =>
    right ? 'Correct' : `Wrong. The answer is ${letterOf(question.correctIndex)}.`;

  const submit = async (): Promise<void> => {
    // A second tap can arrive before the screen has replaced the button.
    if (chosenIndex === null || stored.current) return;
    const right = await answers.submit(question, chosenIndex);
    stored.current = true;
    // Another option may have been tapped while this one was being stored.
    setChosenIndex(chosenIndex);
    setCorrect(right);
    AccessibilityInfo.announceForAccessibility(verdictOf(right));
  };

  const reveal = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (revealed.current) return;
    revealed.current = true;
    scroller.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - OPTIONS_IN_VIEW) });
  };

  const footer =
    correct === null ? (
      <>
        {failure && <Banner tint="danger" message={failure} />}
        <Button
          label="Submit answer"
          disabled={chosenIndex === null}
          onPress={() => save(submit)}
        />
      </>
    ) : (
      <Button label={nextLabel} disabled={!nextArmed} onPress={() => onNext(correct)} />
    );

  return (
    <StepScreen frame={frame} footer={footer} scroller={scroller}>
      <Card testID="stem">
        <QuestionText
          text={question.stem}
          variant={question.stem.length > SHORT_STEM ? 'body' : 'heading'}
        />
      </Card>
      <View role="radiogroup" aria-label="Options" style={styles.options}>
        {question.options.map((text, index) => (
          <OptionRow
            key={index}
            index={index}
            text={text}
            chosen={index === chosenIndex}
            correct={correct === null ? null : index === question.correctIndex}
            onPress={() => setChosenIndex(index)}
          />
        ))}
      </View>
      {correct !== null && (
        <>
          <Card testID="explanation" onLayout={reveal}>
            <Verdict correct={correct} text={verdictOf(correct)} />
            {question.explanation.trim() !== '' && <QuestionText text={question.explanation} />}
          </Card>
          {children}
        </>
      )}
    </StepScreen>
  );
}

function Verdict({ correct, text }: { correct: boolean; text: string }): ReactElement {
  const tone = correct ? 'brand' : 'danger';
  return (
    <View style={styles.verdict}>
      <Icon name={correct ? 'checkmark-circle' : 'close-circle'} tone={tone} />
      <Text role="alert" variant="heading" tone={tone} style={styles.verdictText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  verdictText: { flex: 1 },
});
