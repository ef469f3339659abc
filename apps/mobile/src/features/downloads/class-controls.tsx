import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { attempt } from '@/features/saving';
import { useEngine } from '@/shell';
import { Button, formatBytes, IconButton, type IconName } from '@/ui';
import { request } from './actions';
import { DownloadSheet } from './download-sheet';
import { type Standing, standingOf } from './standing';

interface ClassProps {
  classId: string;
}

const TOGGLES = {
  downloading: { verb: 'Pause', change: 'pause' },
  paused: { verb: 'Resume', change: 'resume' },
} as const;

/** Remembers whose sheet is open, since a list hands its rows on to other classes. */
function useSheet(classId: string): { open: () => void; sheet: ReactElement | null } {
  const [openFor, setOpenFor] = useState<string | null>(null);
  const download = useEngine().downloads.of(classId);
  if (openFor !== null && (openFor !== classId || !download)) setOpenFor(null);
  return {
    open: () => setOpenFor(classId),
    sheet: openFor ? <DownloadSheet classId={openFor} onClose={() => setOpenFor(null)} /> : null,
  };
}

/** A class row's state icon. A tap downloads, pauses or resumes, or else shows the choices. */
export const DownloadControl = observer(function DownloadControl({
  classId,
}: ClassProps): ReactElement | null {
  const engine = useEngine();
  const { downloads, course } = engine;
  const { open, sheet } = useSheet(classId);
  const download = downloads.of(classId);
  if (!download) {
    const outline = course.classById(classId);
    if (!outline || !downloads.isOnOffer(classId)) return null;
    return (
      <IconButton
        icon="arrow-down-circle-outline"
        tone="muted"
        label={`Download ${outline.title}, ${formatBytes(outline.videoSizeBytes)}`}
        onPress={() => request(engine, [classId])}
      />
    );
  }

  const { title, state } = download;
  const { icon, text, tone } = standingOf(download);
  const toggle = state === 'downloading' || state === 'paused' ? TOGGLES[state] : null;
  return (
    <>
      <IconButton
        icon={icon}
        tone={toggle ? 'brand' : tone}
        label={toggle ? `${toggle.verb} ${title}` : `${text}: options for ${title}`}
        onPress={toggle ? () => attempt(engine, downloads[toggle.change]([classId])) : open}
      />
      {sheet}
    </>
  );
});

/** A play or pause icon there would seem to be the video's. */
function iconUnderVideo(standing: Standing | null | undefined): IconName {
  if (standing?.ready) return 'checkmark-circle';
  return standing && standing.tone !== 'muted' ? standing.icon : 'download-outline';
}

/** The player's button. It downloads the class, and from then on shows its state and choices. */
export const DownloadButton = observer(function DownloadButton({
  classId,
  style,
}: ClassProps & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const engine = useEngine();
  const { open, sheet } = useSheet(classId);
  const download = engine.downloads.of(classId);
  if (!download && !engine.downloads.isOnOffer(classId)) return null;
  const standing = download && standingOf(download);
  return (
    <>
      <Button
        compact
        variant={download?.state === 'failed' ? 'danger' : 'soft'}
        icon={iconUnderVideo(standing)}
        label={standing?.brief ?? standing?.text ?? 'Download'}
        aria-label={standing?.text}
        style={style}
        onPress={download ? open : () => request(engine, [classId])}
      />
      {sheet}
    </>
  );
});
