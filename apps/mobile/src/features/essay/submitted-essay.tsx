import type { EssaySubmission } from '@lectern/domain';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback } from 'react';
import { attempt } from '@/features/saving';
import { guardedPhoto } from '@/platform/photo-files';
import { useEngine } from '@/shell';
import { Badge, Banner, Button, Card, formatDay, SectionTitle, Text } from '@/ui';
import { Photo } from './photo';

export const SubmittedEssay = observer(function SubmittedEssay(props: {
  essay: EssaySubmission;
}): ReactElement {
  const { id, exerciseId, status, submittedAt, feedback, text, photoKeys } = props.essay;
  const engine = useEngine();
  const { device, essays } = engine;
  const unsent = essays.drafts.of(exerciseId)?.text;
  const sent = submittedAt ? `Sent ${formatDay(submittedAt)}. ` : '';
  return (
    <>
      <Card>
        <Badge label={status === 'reviewed' ? 'Reviewed' : 'Submitted'} tint="brand" />
        {feedback === null ? (
          <Text tone="muted">{sent}Your teacher's feedback will show here.</Text>
        ) : (
          <>
            <Text variant="heading">Your teacher's feedback</Text>
            <Text selectable>{feedback}</Text>
          </>
        )}
      </Card>
      <SectionTitle>Your answer</SectionTitle>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
      {photoKeys.map((key, index) => (
        // A change of connection makes a missing photo try again.
        <SentPhoto key={`${key} ${device.offline}`} id={id} photoKey={key} number={index + 1} />
      ))}
      {Boolean(unsent) && unsent !== text && (
        <>
          <Banner
            tint="due"
            title="A draft on this phone was not sent"
            message="The essay was already submitted. Copy anything you want to keep."
          />
          <Card>
            <Text selectable>{unsent}</Text>
          </Card>
          <Button
            label="Discard this draft"
            variant="danger"
            onPress={() => attempt(engine, essays.discardDraft(exerciseId))}
          />
        </>
      )}
    </>
  );
});

function SentPhoto(props: { id: string; photoKey: string; number: number }): ReactElement {
  const { id, photoKey: key } = props;
  const { api } = useEngine();
  const load = useCallback(async () => {
    const headers = await api.authorise();
    if (headers.kind !== 'ok') throw new Error(headers.message);
    return guardedPhoto(api.urlOf('essayPhoto', { id, key }), headers.value);
  }, [api, id, key]);
  return <Photo label={`Photo ${props.number}`} load={load} />;
}
