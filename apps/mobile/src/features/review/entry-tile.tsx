import type { ReviewEntry } from '@lectern/offline/review';
import type { ReactElement } from 'react';
import { IconTile } from '@/ui';

export function EntryTile({ entry: { item, subject } }: { entry: ReviewEntry }): ReactElement {
  if (subject.kind === 'withdrawn') return <IconTile icon="remove-circle-outline" tint="neutral" />;
  return item.kind === 'class' ? <IconTile icon="play" /> : <IconTile icon="help" tint="due" />;
}
