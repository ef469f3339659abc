import type * as Native from './appearance';

export const matchSystemParts: typeof Native.matchSystemParts = async (choice, ground) => {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  document.body.style.backgroundColor = ground;
};

/** A page may lock its orientation only in fullscreen. */
export const holdPortrait: typeof Native.holdPortrait = () => Promise.resolve();
