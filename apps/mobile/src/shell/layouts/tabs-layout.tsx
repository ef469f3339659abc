import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { NO_HEADER } from './plain-stack';
import { TabBar } from './tab-bar';
import { TABS } from './tabs';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={NO_HEADER}
      screenLayout={layOutScreen}
      tabBar={renderTabBar}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

const layOutScreen = ({ children }: { children: ReactNode }): ReactElement => (
  <AboveTabBar>{children}</AboveTabBar>
);

/** The tab bar already clears the home bar, so a tab's screen must not clear it again. */
function AboveTabBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const inner = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={inner}>{children}</SafeAreaInsetsContext>;
}
