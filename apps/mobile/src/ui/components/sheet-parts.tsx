import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Banner } from './banner';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SheetActionProps {
  label: string;
  caption?: string;
  icon?: IconName;
  danger?: boolean;
  /** Makes the row one choice among several, ticked when true. */
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SheetAction(props: SheetActionProps): ReactElement {
  const { label, caption, icon, danger, selected, ...rest } = props;
  return (
    <Touchable
      {...rest}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={styles.action}
    >
      {icon && <IconTile icon={icon} tint={danger ? 'danger' : 'brand'} />}
      <View style={styles.words}>
        <Text variant="heading" tone={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      {selected && <Icon name="checkmark" tone="brand" />}
    </Touchable>
  );
}

export interface ConfirmSheetProps extends Omit<SheetProps, 'scroll' | 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Why the last try failed. */
  error?: string | null;
  /** The sheet stays open until the caller closes it. */
  onConfirm: () => void;
}

/** Asks before an action, on every platform: `Alert.alert` does nothing on the web. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { visible, title, onClose, error } = props;
  return (
    <Sheet {...{ visible, title, onClose }}>
      <Text tone="muted">{props.message}</Text>
      {props.children}
      {error ? <Banner tint="danger" message={error} /> : null}
      <View style={styles.buttons}>
        <Button
          label={props.confirmLabel}
          variant={props.danger ? 'danger' : 'primary'}
          busy={props.busy}
          onPress={props.onConfirm}
        />
        <Button label={props.cancelLabel ?? 'Cancel'} variant="quiet" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  buttons: { gap: space.xs, marginTop: space.xs },
});
