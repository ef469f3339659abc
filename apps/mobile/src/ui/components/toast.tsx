import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { makeStyles, useTheme } from '../theme/theme-context';
import { radius, size, space } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';
import type { Action } from './banner';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ToastOptions {
  action?: Action;
  error?: boolean;
}

/** Shows a short message above the tab bar. An open sheet covers it, so close that first. */
export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: options,
    visibilityTime: options.action || options.error ? 7000 : 3500,
  });
}

const config: ToastConfig = { message: (params) => <ToastBody {...params} /> };
const ABOVE_TAB_BAR = 76;

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast config={config} type="message" position="bottom" bottomOffset={bottom + ABOVE_TAB_BAR} />
  );
}

function ToastBody(params: ToastConfigParams<ToastOptions>): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const stacked = useLargeText();
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  if (!params.isVisible) return null;
  const { action, error } = params.props;
  return (
    <View role={error ? 'alert' : 'status'} style={styles.toast}>
      {error && <Icon name="alert-circle" size={20} color={colors.amber} />}
      <Text variant="caption" color={colors.onToast} style={styles.message}>
        {params.text1}
      </Text>
      {action && (
        <Touchable
          style={[styles.action, stacked && styles.ownLine]}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="label" color={colors.toastAction}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  toast: {
    width: '92%',
    maxWidth: size.column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { maxWidth: '50%', alignItems: 'center', justifyContent: 'center' },
  ownLine: { width: '100%', maxWidth: '100%', alignItems: 'flex-end', paddingBottom: space.md },
}));
