import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/theme-context';
import { radius, size, space } from '../theme/tokens';
import { IconButton } from './button';
import { Text } from './text';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** With `false` the sheet is tall and its children fill it without padding, as a `List` needs. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

const IS_WEB = Platform.OS === 'web';
const RISE = 48;
const DRAG_TO_CLOSE = 80;

/** A bottom sheet. iOS cannot open one while another closes, so change one sheet's content. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={IS_WEB ? 'none' : 'fade'}
      aria-label={props.title}
      visible={props.visible}
      onRequestClose={props.onClose}
    >
      <Panel {...props} />
    </Modal>
  );
}

function Panel({ onClose, title, scroll = true, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(RISE));
  useEffect(() => settle(offset), [offset]);
  const drag = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > space.xs,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => {
          if (dy > DRAG_TO_CLOSE) onClose();
          settle(offset);
        },
      }),
    [offset, onClose],
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          !scroll && styles.fill,
          { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
        ]}
      >
        <View {...drag.panHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text
              role="heading"
              aria-level={2}
              variant="title"
              numberOfLines={3}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
          </View>
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function settle(offset: Animated.Value): void {
  Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: !IS_WEB }).start();
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    alignSelf: 'center',
    marginTop: space.xxxl,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    // In the dark theme the ground is nearly the colour of the scrim.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.ground,
    boxShadow: shadows.floating,
  },
  fill: { flex: 1 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: 6,
    paddingVertical: space.xs,
  },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
}));
