import { type DiscursiveExercise, limits } from '@lectern/domain';
import { failures } from '@lectern/offline';
import type { AttachOutcome, PhotoSource } from '@lectern/offline/essays';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEngine } from '@/shell';
import { Banner, Button, IconButton, SectionTitle, space } from '@/ui';
import { Photo } from './photo';

const PROBLEMS: Record<AttachOutcome, string | null> = {
  done: null,
  denied:
    "Lectern may not use the camera. You can submit text alone, or allow the camera in your phone's settings.",
  'no-picker': "Couldn't open the camera or gallery. You can submit text alone.",
  unreadable: "A photo couldn't be read, so it was left out. Try a JPEG or PNG.",
};

export const DraftPhotos = observer(function DraftPhotos(props: {
  exercise: DiscursiveExercise;
}): ReactElement {
  const { exercise } = props;
  const { essays, report } = useEngine();
  const photoIds = essays.drafts.of(exercise.id)?.photoIds ?? [];
  const [opened, setOpened] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const follow = useCallback(
    (change: Promise<AttachOutcome | void>): Promise<void> =>
      change.then(
        (outcome) => setProblem(PROBLEMS[outcome ?? 'done']),
        (error: unknown) => {
          report(error);
          setProblem(failures.notStored.message);
        },
      ),
    [report],
  );
  useEffect(() => void follow(essays.recoverPhotos(exercise.id)), [essays, exercise.id, follow]);

  const picker = (source: PhotoSource) => ({
    variant: 'soft' as const,
    busy: opened === source,
    disabled: opened !== null && opened !== source,
    style: styles.button,
    onPress(): void {
      setOpened(source);
      void follow(essays.attachPhotos(exercise, source)).then(() => setOpened(null));
    },
  });

  return (
    <>
      <SectionTitle>{`Photos (${photoIds.length} of ${limits.essayPhotos})`}</SectionTitle>
      {photoIds.map((photoId, index) => (
        <DraftPhoto
          key={photoId}
          photoId={photoId}
          number={index + 1}
          onRemove={() => void follow(essays.drafts.removePhoto(exercise.id, photoId))}
        />
      ))}
      {problem !== null && <Banner tint="due" message={problem} />}
      {essays.drafts.roomForPhotos(exercise.id) > 0 && (
        <View style={styles.buttons}>
          <Button label="Take photo" icon="camera-outline" {...picker('camera')} />
          <Button label="From gallery" icon="images-outline" {...picker('gallery')} />
        </View>
      )}
    </>
  );
});

function DraftPhoto(props: {
  photoId: string;
  number: number;
  onRemove: () => void;
}): ReactElement {
  const { photoId, number } = props;
  const { drafts } = useEngine().essays;
  const load = useCallback(
    async () => ({ uri: `data:image/jpeg;base64,${await drafts.readPhoto(photoId)}` }),
    [drafts, photoId],
  );
  return (
    <Photo label={`Photo ${number}`} load={load}>
      <IconButton
        icon="trash-outline"
        label={`Remove photo ${number}`}
        tone="danger"
        onPress={props.onRemove}
      />
    </Photo>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginBottom: space.md },
  button: { flexGrow: 1 },
});
