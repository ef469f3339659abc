import {
  countCharacters,
  type DiscursiveExercise,
  essayLengthProblem,
  limits,
} from '@lectern/domain';
import { failures } from '@lectern/offline';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EnrolmentEnded, WhileEnrolled } from '@/features/enrolment';
import { useEngine } from '@/shell';
import {
  Banner,
  Button,
  ConfirmSheet,
  formatCount,
  showToast,
  TextField,
  type TextFieldHandle,
} from '@/ui';
import { DraftPhotos } from './draft-photos';

const LENGTHS = `${limits.essayMinCharacters} to ${formatCount(limits.essayMaxCharacters)}`;

export const EssayEditor = observer(function EssayEditor(props: {
  exercise: DiscursiveExercise;
}): ReactElement {
  const { exercise } = props;
  const { device, essays } = useEngine();
  const { drafts } = essays;
  const text = essays.textOf(exercise.id);
  const [tried, setTried] = useState(false);
  const [step, setStep] = useState<'writing' | 'asking' | 'sending'>('writing');
  const [failure, setFailure] = useState<string | null>(null);
  const field = useRef<TextFieldHandle>(null);

  useEffect(() => () => void drafts.save(), [drafts]);

  const count = countCharacters(text);
  const problem = tried || count > limits.essayMaxCharacters ? essayLengthProblem(text) : null;
  const saved = text !== '' && drafts.isSaved(exercise.id);

  function ask(): void {
    setTried(true);
    setFailure(null);
    // Photos can push the field and its error off the screen, and focus brings them back.
    if (essayLengthProblem(text)) field.current?.focus();
    else setStep('asking');
  }

  async function submit(): Promise<void> {
    setStep('sending');
    setFailure(null);
    const outcome = await essays.submit(exercise);
    if (outcome.kind === 'submitted') return showToast('Essay submitted');
    setFailure(`${outcome.message} Your draft is kept.`);
    setStep('asking');
  }

  async function saveDraft(): Promise<void> {
    if (await drafts.save()) showToast('Draft saved on this phone');
    else showToast(failures.notStored.message, { error: true });
  }

  return (
    <>
      <EnrolmentEnded about="essays" />
      <TextField
        ref={field}
        multiline
        label="Your answer"
        value={text}
        readOnly={step === 'sending'}
        onChangeText={(typed) => drafts.type(exercise, typed)}
        error={problem}
        hint={`${formatCount(count)} characters (${LENGTHS})${saved ? ' · Draft saved' : ''}`}
        style={styles.answer}
      />
      {drafts.saveFailed && <Banner tint="danger" message={failures.notStored.message} />}
      <DraftPhotos exercise={exercise} />
      <WhileEnrolled>
        {device.offline && (
          <Banner
            icon="cloud-offline-outline"
            title="You're offline"
            message="Your draft stays on this phone. Connect to submit it."
          />
        )}
        <Button label="Submit" onPress={ask} />
      </WhileEnrolled>
      <Button label="Save draft" variant="soft" onPress={() => void saveDraft()} />
      <ConfirmSheet
        visible={step !== 'writing'}
        title="Submit this essay?"
        message="Your teacher will read it as it is now. You can't change it afterwards."
        confirmLabel="Submit essay"
        cancelLabel="Keep writing"
        busy={step === 'sending'}
        error={failure}
        onConfirm={() => void submit()}
        onClose={() => step === 'asking' && setStep('writing')}
      />
    </>
  );
});

const styles = StyleSheet.create({ answer: { minHeight: 220, maxHeight: 320 } });
