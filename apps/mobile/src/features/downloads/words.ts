import { percentOf } from '@lectern/domain';
import {
  type BackgroundTransfers,
  type CopyStatus,
  type Download,
  DOWNLOAD_DAYS,
  type NetworkWait,
  type Problem,
  type Shortage,
} from '@lectern/offline/downloads';
import { formatBytes, formatDay, formatMinutes } from '@/ui';

export const NETWORK_WAITS: Record<
  NetworkWait,
  { title: string; message: string; goAhead?: string }
> = {
  'no-connection': {
    title: 'Waiting for a connection',
    message: 'Downloads go on by themselves once you are online.',
  },
  wifi: {
    title: 'Waiting for Wi-Fi',
    message: 'You are on mobile data. Downloads go on by themselves on Wi-Fi.',
    goAhead: 'Use mobile data',
  },
  'unknown-network': {
    title: 'Waiting for Wi-Fi',
    message: "Lectern can't tell whether this connection uses mobile data. A VPN can hide that.",
    goAhead: 'Download anyway',
  },
};

export function percentDone({ bytesDone, sizeBytes }: Download): number {
  return percentOf(bytesDone, sizeBytes);
}

export function describeShortage({ neededBytes, availableBytes }: Shortage): string {
  const [needed, available] = [formatBytes(neededBytes), formatBytes(availableBytes)];
  return `Not enough space. This needs ${needed} free, and ${available} is available.`;
}

export function describeTimeLeft(seconds: number): string {
  return `${seconds < 60 ? `${Math.max(1, seconds)} s` : formatMinutes(seconds)} left`;
}

/** `40% of 5.3 MB`, or the size alone when nothing or everything has come. */
export function describeSize(download: Download): string {
  const { bytesDone, sizeBytes } = download;
  const part = bytesDone > 0 && bytesDone < sizeBytes ? `${percentDone(download)}% of ` : '';
  return part + formatBytes(sizeBytes);
}

export function describeExpiry({ validity, expiresAt }: CopyStatus): string {
  return `${validity === 'expired' ? 'Expired' : 'Expires'} ${formatDay(expiresAt)}`;
}

function explainProblem(problem: Problem): string {
  switch (problem.kind) {
    case 'no-space':
      return 'This phone ran out of space. Free some, and it goes on from where it stopped.';
    case 'damaged':
      return 'The video arrived damaged each time. Try on another network, or tell your college.';
    case 'refused':
    case 'interrupted':
      return problem.message;
  }
}

function explainCopy({ validity, updateAvailable }: CopyStatus): string {
  if (validity === 'expired') {
    return `Downloads last ${DOWNLOAD_DAYS} days. Go online to renew this one; it is not fetched again.`;
  }
  return updateAvailable
    ? 'Your teacher has changed this class. This copy plays until the update has arrived.'
    : 'The video, summary and exercises work without a connection.';
}

/** What is going on with a download, and what the student can do about it. */
export function explain(download: Download): string {
  switch (download.state) {
    case 'done':
      return download.copy ? explainCopy(download.copy) : '';
    case 'downloading':
      return 'You can keep using Lectern meanwhile.';
    case 'paused':
      return 'It goes on from where it stopped.';
    case 'failed':
      return explainProblem(download.problem);
    case 'queued': {
      const { wait } = download;
      if (wait.kind === 'turn') return 'It starts after the downloads ahead of it.';
      if (wait.kind === 'retry') return `${wait.message} Lectern keeps trying.`;
      return NETWORK_WAITS[wait.kind].message;
    }
  }
}

export function describeBackground(kind: BackgroundTransfers, mobileData: boolean): string {
  if (kind === 'while-tab-open') {
    return 'Downloads stop when you close this tab, and go on when you come back.';
  }
  if (kind === 'while-running') {
    return 'Downloads go on in the background until your phone stops them, and resume when you come back.';
  }
  return mobileData
    ? 'Downloads go on slowly in the background, and at full speed while Lectern is open.'
    : 'To stay off mobile data, downloads stop when you leave Lectern and go on when you come back.';
}
