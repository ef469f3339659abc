import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, makeStyles, radius, size, space, Text, Touchable } from '@/ui';
import { useEngine } from '../contexts';
import { type Tab, TABS } from './tab-list';

interface TabBarProps {
  /** The name of the tab on screen. */
  shown: string | undefined;
  onOpen: (tab: Tab) => void;
}

export const TabBar = observer(function TabBar({ shown, onOpen }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dueCount } = useEngine().review;

  // The router draws the bar again at every navigation, and its buttons need not follow.
  const latestOpen = useRef(onOpen);
  useLayoutEffect(() => void (latestOpen.current = onOpen));
  const open = useCallback((tab: Tab) => latestOpen.current(tab), []);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label="Sections" style={styles.tabs}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            selected={tab.name === shown}
            badge={tab.name === 'review' ? badgeOf(dueCount) : null}
            onOpen={open}
          />
        ))}
      </View>
    </View>
  );
});

interface TabButtonProps {
  tab: Tab;
  selected: boolean;
  badge: string | null;
  onOpen: (tab: Tab) => void;
}

const TabButton = memo(function TabButton(props: TabButtonProps): ReactElement {
  const { tab, selected, badge, onOpen } = props;
  const styles = useStyles();
  const tone = selected ? 'brand' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badge === null ? tab.label : `${tab.label}, ${badge} due`}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      onPress={() => onOpen(tab)}
      style={styles.tab}
    >
      <Icon name={selected ? tab.icon : `${tab.icon}-outline`} size={23} tone={tone} />
      <Text allowFontScaling={false} variant="small" tone={tone} style={styles.label}>
        {tab.label}
      </Text>
      {badge !== null && (
        <Text allowFontScaling={false} variant="small" center style={styles.badge}>
          {badge}
        </Text>
      )}
    </Touchable>
  );
});

function badgeOf(count: number): string | null {
  if (count === 0) return null;
  return count > 99 ? '99+' : String(count);
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, alignSelf: 'center' },
  tab: { flex: 1, height: 58, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  // Five labels cannot grow on one line. As in the systems' own tab bars, they keep their size.
  label: { fontSize: 11, lineHeight: 14 },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: space.xxs,
    minWidth: 18,
    paddingHorizontal: 3,
    fontSize: 11,
    lineHeight: 18,
    borderRadius: radius.pill,
    overflow: 'hidden',
    color: colors.onAmber,
    backgroundColor: colors.amber,
  },
}));
