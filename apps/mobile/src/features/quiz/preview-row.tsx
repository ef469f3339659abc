import type { ReactElement } from 'react';
import { ListRow, type ListRowProps, useLargeText } from '@/ui';
import { CodeLine } from './code-line';
import type { Preview } from './text-blocks';

type PreviewRowProps = { preview: Preview } & Pick<ListRowProps, 'leading' | 'caption' | 'status'>;

/** A question or class among the results of a quiz or a round. */
export function PreviewRow({ preview, leading, ...row }: PreviewRowProps): ReactElement {
  const largeText = useLargeText();
  return (
    <ListRow {...row} title={preview.title} titleLines={3} leading={!largeText && leading}>
      {preview.code !== '' && <CodeLine code={preview.code} />}
    </ListRow>
  );
}
