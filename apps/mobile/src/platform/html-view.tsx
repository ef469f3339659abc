import { type ReactElement, useMemo, useReducer } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export interface HtmlViewProps {
  /** A whole document. */
  page: string;
  /** Names the view for a screen reader. */
  label: string;
  onLinkFailed: () => void;
}

const OUTSIDE_LINK = /^(https?|mailto):/i;
// Any address outside this list would go straight to the system, past the handler below.
const EVERY_ORIGIN = ['*'];
// iOS would turn long numbers into telephone links.
const NO_DETECTORS: ['none'] = ['none'];

/** Shows a page with scripts off, filling its parent. Links open outside the app. */
export function HtmlView({ page, label, onLinkFailed }: HtmlViewProps): ReactElement {
  const source = useMemo(() => ({ html: page }), [page]);
  const [generation, restart] = useReducer((count: number) => count + 1, 0);

  function mayLoad({ url }: { url: string }): boolean {
    if (OUTSIDE_LINK.test(url)) Linking.openURL(url).catch(onLinkFailed);
    return url === 'about:blank';
  }

  // Android follows a link anyway when `mayLoad` answers late.
  function comeBack({ url }: { url: string }): void {
    if (OUTSIDE_LINK.test(url)) restart();
  }

  return (
    <WebView
      key={generation}
      aria-label={label}
      source={source}
      style={styles.view}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={mayLoad}
      onNavigationStateChange={comeBack}
      onError={({ nativeEvent }) => comeBack(nativeEvent)}
      // The system may end the view's process to free memory, which leaves it blank.
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
      // The page already follows the text size, which Android would apply a second time.
      textZoom={100}
      dataDetectorTypes={NO_DETECTORS}
      allowsLinkPreview={false}
      nestedScrollEnabled
    />
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });
