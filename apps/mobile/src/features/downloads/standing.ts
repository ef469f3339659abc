import type { Engine } from '@lectern/offline';
import type { CopyStatus, Download, Wait } from '@lectern/offline/downloads';
import type { IconName, Tone } from '@/ui';
import { describeExpiry, NETWORK_WAITS, percentDone } from './words';

/** A download in a few words and an icon, the same in every list and button. */
export interface Standing {
  text: string;
  /** A part of `text`, where a passing state must not make a button grow. */
  brief?: string;
  tone: Tone;
  icon: IconName;
  /** A downloaded class that needs no attention. */
  ready?: true;
}

function copyStanding(copy: CopyStatus): Standing {
  if (copy.validity === 'expired') return { text: 'Expired', tone: 'due', icon: 'time' };
  if (copy.updateAvailable) {
    return { text: 'Update available', tone: 'due', icon: 'refresh-circle' };
  }
  if (copy.validity === 'expiring') {
    return { text: describeExpiry(copy), tone: 'due', icon: 'time' };
  }
  return { text: 'Downloaded', tone: 'brand', icon: 'arrow-down-circle', ready: true };
}

function waitStanding({ kind }: Wait): Standing {
  if (kind === 'turn') return { text: 'Queued', tone: 'muted', icon: 'hourglass-outline' };
  if (kind === 'retry')
    return {
      text: 'Trying again soon',
      brief: 'Trying again',
      tone: 'muted',
      icon: 'sync-outline',
    };
  const icon = kind === 'no-connection' ? 'cloud-offline-outline' : 'wifi';
  return { text: NETWORK_WAITS[kind].title, brief: 'Waiting', tone: 'muted', icon };
}

export function standingOf(download: Download): Standing {
  const percent = percentDone(download);
  switch (download.state) {
    case 'done':
      return download.copy ? copyStanding(download.copy) : waitStanding({ kind: 'turn' });
    case 'queued':
      return waitStanding(download.wait);
    case 'downloading': {
      const look = { tone: 'muted', icon: 'pause-circle-outline' } as const;
      if (percent === 100) return { text: 'Checking', ...look };
      const brief = `${percent}%`;
      return { text: `${download.copy ? 'Updating' : 'Downloading'} ${brief}`, brief, ...look };
    }
    case 'paused': {
      const text = percent > 0 ? `Paused at ${percent}%` : 'Paused';
      return { text, brief: 'Paused', tone: 'muted', icon: 'play-circle-outline' };
    }
    case 'failed': {
      const text = download.problem.kind === 'no-space' ? 'Not enough space' : 'Download failed';
      return { text, tone: 'danger', icon: 'alert-circle' };
    }
  }
}

/** A class row's status words, or null where the icon says all. */
export function downloadCaption(
  engine: Engine,
  classId: string,
): { text: string; tone: Tone } | null {
  const download = engine.downloads.of(classId);
  const standing = download && standingOf(download);
  return standing && !standing.ready ? { text: standing.text, tone: standing.tone } : null;
}
