import type * as Native from './share-link';

export const shareLink: typeof Native.shareLink = async (path, query) => {
  await navigator.clipboard.writeText(location.origin + path + query);
  return 'copied';
};
