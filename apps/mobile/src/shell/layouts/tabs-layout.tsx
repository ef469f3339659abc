import {
  createStandardRouterNavigator,
  type NavigatorContentProps,
  router,
  TabRouter,
  unstable_useReconcileTabHistory as useTabHistory,
  usePathname,
} from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { afterPaint } from '@/ui';
import { TabBar } from './tab-bar';
import type { Tab } from './tab-list';
import { TabScene } from './tab-scene';
import { useTabsAhead } from './use-tabs-ahead';

/** Shows a tab that is already drawn at once, and lets the router follow after the paint. */
function TabsView({ state, descriptors, actions }: NavigatorContentProps<object>): ReactElement {
  useTabHistory();
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home bar, so a tab's screen must not clear it again.
  const aboveBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  // Kept between the router's changes, so that a tap redraws no tab's screens.
  const scenes = useMemo(
    () => state.routes.map(({ key, name }) => ({ key, name, screens: descriptors[key]?.render() })),
    [state.routes, descriptors],
  );
  const focused = state.routes[state.index]?.name;
  const [tapped, setTapped] = useState<string | null>(null);
  const shown = tapped ?? focused;
  useTabsAhead(state.routes, pathname);

  function open(tab: Tab): void {
    const route = state.routes.find(({ name }) => name === tab.name);
    if (!route) return actions.navigate(tab.name);
    if (tab.name === shown) {
      // A second tap leads to the tab's first screen, even when a link skipped over it.
      if (tapped === null && pathname !== tab.href) router.dismissTo(tab.href);
      return;
    }
    setTapped(tab.name);
    afterPaint(() => actions.navigate(route.name, route.params));
  }

  // Wherever the router goes next, it decides again what is shown.
  const [lastFocused, setLastFocused] = useState(focused);
  if (focused !== lastFocused || focused === tapped) {
    setLastFocused(focused);
    setTapped(null);
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={aboveBar}>
          {scenes.map(({ key, name, screens }) => (
            <TabScene key={key} shown={name === shown} focused={name === focused}>
              {screens}
            </TabScene>
          ))}
        </SafeAreaInsetsContext>
      </View>
      <TabBar shown={shown} onOpen={open} />
    </View>
  );
}

const Tabs = createStandardRouterNavigator(TabsView, TabRouter);

export function TabsLayout(): ReactElement {
  return <Tabs backBehavior="history" />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
