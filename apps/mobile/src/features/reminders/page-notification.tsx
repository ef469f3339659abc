import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { pageTray } from '@/platform/push';
import { makeStyles, size, space } from '@/ui';
import { NoticeCard } from './notice-card';

/** The browser's stand-in for a system notification. It pushes the screen down and covers nothing. */
export const PageNotification = observer(function PageNotification(): ReactElement | null {
  const styles = useStyles();
  const message = pageTray?.newest;
  if (!message) return null;
  return (
    <ScrollView
      role="alert"
      aria-label="Notification"
      style={styles.strip}
      contentContainerStyle={styles.column}
    >
      <NoticeCard
        text={message.text}
        buttons={message.buttons}
        onAction={(action) => pageTray?.tap(message, action)}
        onDismiss={() => pageTray?.dismiss(message)}
      />
    </ScrollView>
  );
});

const useStyles = makeStyles(({ tints }) => ({
  strip: { flexGrow: 0, maxHeight: '50%', backgroundColor: tints.due.fill },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.sm },
}));
