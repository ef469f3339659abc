import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HtmlView } from '@/platform/html-view';
import { usePageFonts } from '@/platform/html-view-fonts';
import { Card, radius, showToast, StateView, useTextScale, useTheme } from '@/ui';
import { buildSummaryPage } from './summary-page';

function reportLinkFailure(): void {
  showToast('No app on this phone can open that link.', { error: true });
}

/** A class's summary as a card that fills its parent and scrolls itself. */
export function SummaryView({ html }: { html: string }): ReactElement {
  const theme = useTheme();
  const textScale = useTextScale();
  const fonts = usePageFonts({ hasMath: html.includes('<math') });
  const page = useMemo(
    () => buildSummaryPage(html, { theme, textScale, fonts }),
    [html, theme, textScale, fonts],
  );

  return (
    <Card flush style={styles.card}>
      {html === '' ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <StateView
            kind="empty"
            icon="document-text-outline"
            title="No summary"
            message="This class has no reading. Watch the video to study it."
          />
        </ScrollView>
      ) : (
        <View style={styles.clip}>
          <HtmlView page={page} label="Class summary" onLinkFailed={reportLinkFailure} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  clip: { flex: 1, borderRadius: radius.xl, overflow: 'hidden' },
  empty: { flexGrow: 1 },
});
