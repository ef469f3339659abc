import type { NoticeText } from '@lectern/domain/reminders';
import type { PushAction, PushButton } from '@lectern/offline/reminders';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUTTON_LABELS } from '@/platform/push-buttons';
import { Button, Card, IconButton, IconTile, space, Text, useLargeText } from '@/ui';

interface NoticeCardProps {
  text: NoticeText;
  buttons: PushButton[];
  onAction: (action: PushAction) => void;
  onDismiss?: () => void;
}

/** A notification drawn inside the app, with the actions that the system's would have. */
export function NoticeCard({ text, buttons, onAction, onDismiss }: NoticeCardProps): ReactElement {
  const roomForIcon = !useLargeText();
  return (
    <Card>
      <View style={styles.head}>
        {roomForIcon && <IconTile icon="notifications" tint="due" />}
        <View style={styles.words}>
          <Text variant="heading">{text.title}</Text>
          <Text variant="caption" tone="muted">
            {text.body}
          </Text>
        </View>
        {onDismiss && <IconButton icon="close" label="Dismiss" tone="muted" onPress={onDismiss} />}
      </View>
      <Button
        compact
        label={text.exerciseId ? 'Open essay' : 'Open class'}
        onPress={() => onAction('open')}
      />
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <Button
            key={button}
            compact
            variant="soft"
            label={BUTTON_LABELS[button]}
            onPress={() => onAction(button)}
            style={styles.button}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1, maxWidth: '100%' },
});
