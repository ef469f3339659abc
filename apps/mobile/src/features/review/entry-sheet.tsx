import { limits, textSchema } from '@lectern/domain';
import type { ReviewEntry } from '@lectern/offline/review';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WhileEnrolled } from '@/features/enrolment';
import { useSave } from '@/features/quiz';
import { useEngine } from '@/shell';
import { Banner, Button, Sheet, SheetAction, space, TextField } from '@/ui';
import { openEntry } from './navigation';
import { useReviewActions } from './use-review-actions';
import { describeObstacle, describeStart, previewOfEntry } from './wording';

const noteSchema = textSchema(limits.noteCharacters);

interface EntrySheetProps {
  entry: ReviewEntry;
  onClose: () => void;
}

/** What can be done with one item. Writing its note takes over the same sheet. */
export function EntrySheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const { review } = useEngine();
  const { failure, save } = useSave();
  const [draft, setDraft] = useState<string | null>(null);
  const problem = noteSchema.safeParse(draft ?? '').error?.issues[0]?.message;

  // Closing saves too: a slip of the thumb must not cost the note.
  const saveAndClose = (): void => {
    if (problem) return;
    save(async () => {
      if (draft !== null && draft.trim() !== entry.item.note)
        await review.setNote(entry.item, draft);
      onClose();
    });
  };

  const editing = draft !== null;
  return (
    <Sheet
      visible
      title={editing ? 'Your note' : previewOfEntry(entry).title}
      onClose={saveAndClose}
      footer={
        editing && (
          <View style={styles.buttons}>
            <Button
              label="Save note"
              disabled={Boolean(problem)}
              onPress={saveAndClose}
              style={styles.save}
            />
            <Button compact label="Discard changes" variant="quiet" onPress={onClose} />
          </View>
        )
      }
    >
      {editing ? (
        <TextField
          autoFocus
          multiline
          label="What to remember"
          hint={`Up to ${limits.noteCharacters} characters.`}
          error={problem ?? failure}
          value={draft}
          onChangeText={setDraft}
        />
      ) : (
        <EntryActions entry={entry} onClose={onClose} onNote={() => setDraft(entry.item.note)} />
      )}
    </Sheet>
  );
}

const EntryActions = observer(function EntryActions(
  props: EntrySheetProps & { onNote: () => void },
): ReactElement {
  const { entry, onClose, onNote } = props;
  const { item, subject } = entry;
  const { markReviewed, remove } = useReviewActions();
  const obstacle = describeObstacle(useEngine().review, entry);
  const isClass = item.kind === 'class';
  const closeAnd = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <>
      {obstacle ? (
        <Banner tint="due" title={obstacle.title} message={obstacle.message} />
      ) : (
        <SheetAction
          icon={isClass ? 'play' : 'help'}
          label={isClass ? 'Open class' : 'Answer question'}
          caption={isClass ? describeStart(item.positionSec) : subject.outline?.title}
          onPress={closeAnd(() => openEntry(entry))}
        />
      )}
      {entry.scheduled && (
        <SheetAction
          icon="checkmark"
          label="Mark reviewed"
          onPress={closeAnd(() => markReviewed(item))}
        />
      )}
      <WhileEnrolled>
        <SheetAction
          icon="create-outline"
          label={item.note ? 'Edit note' : 'Add a note'}
          caption={item.note}
          onPress={onNote}
        />
      </WhileEnrolled>
      <SheetAction
        danger
        icon="trash-outline"
        label="Remove"
        onPress={closeAnd(() => remove(item))}
      />
    </>
  );
});

const styles = StyleSheet.create({
  // Side by side, since the keyboard leaves room for the field and one line of buttons.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  save: { flexGrow: 1, maxWidth: '100%' },
});
