import { type Href, router } from 'expo-router';

/** Goes back, or to `fallback` when a link opened this screen and there is nothing behind it. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
