import type * as Native from './fullscreen';

/** Safari on a phone has neither call, and desktop browsers refuse the second. */
async function enter(): Promise<void> {
  await document.documentElement.requestFullscreen();
  await screen.orientation.lock('landscape');
}

export const holdFullscreen: typeof Native.holdFullscreen = (onLeave) => {
  const follow = (): void => {
    if (!document.fullscreenElement) onLeave();
  };
  document.addEventListener('fullscreenchange', follow);
  // Where it is refused, the picture still fills the window.
  const entered = enter().catch(() => undefined);
  return () => {
    document.removeEventListener('fullscreenchange', follow);
    void entered.then(() => document.fullscreenElement && document.exitFullscreen());
  };
};
