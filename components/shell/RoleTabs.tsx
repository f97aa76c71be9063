import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { memoControl } from '@/components/ui/memo-control';
import { growsTo, Text } from '@/components/ui/Text';

import { NAVIGATOR_DEFAULTS } from './navigator-defaults';

type Outlined<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export interface Tab {
  /** Its route file. */
  name: string;
  label: string;
  icon: Outlined<IconName>;
  unread?: number;
  badgeTone?: BadgeTone;
  /** What the badge's tone means, for screen readers. */
  badgeNote?: string;
  /** Not for this user: neither the tab nor a link opens it. */
  hidden?: boolean;
}

const TabButton = memoControl(function TabButton(
  props: Tab & { active: boolean; onPress(): void }
) {
  const { label, icon, unread = 0, badgeTone, badgeNote, active, onPress } = props;
  const note = badgeNote ? `, ${badgeNote}` : '';
  return (
    <Pressable
      role="tab"
      aria-selected={active}
      aria-label={unread > 0 ? `${label}, ${unread} waiting${note}` : label}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
    >
      <View
        className={`h-8 w-14 items-center justify-center rounded-2xl ${active ? 'bg-tint' : 'bg-surface'}`}
      >
        <Icon
          name={active ? icon : `${icon}-outline`}
          color={active ? 'action' : 'muted'}
          size={22}
        />
        <Badge count={unread} tone={badgeTone} className="absolute -top-1 left-8" />
      </View>
      <Text variant="label" color={active ? 'action' : 'muted'} {...growsTo(1.1)}>
        {label}
      </Text>
    </Pressable>
  );
});

function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const current = state.routes[state.index];
  // A tap on the open tab takes its list back to the top.
  const pressAgain = () =>
    navigation.emit({ type: 'tabPress', target: current?.key, canPreventDefault: true });
  return (
    <View className="border-t border-hairline bg-surface" style={{ paddingBottom: insets.bottom }}>
      <Column role="tablist" className="flex-row">
        {tabs.map(tab => {
          const active = tab.name === current?.name;
          const onPress = active ? pressAgain : () => navigation.navigate(tab.name);
          return <TabButton key={tab.name} {...tab} active={active} onPress={onPress} />;
        })}
      </Column>
    </View>
  );
}

export function RoleTabs({ tabs }: { tabs: Tab[] }) {
  return (
    <Tabs
      {...NAVIGATOR_DEFAULTS}
      tabBar={props => <TabBar {...props} tabs={tabs.filter(tab => !tab.hidden)} />}
    >
      {tabs.map(({ name, label, hidden }) => (
        <Tabs.Protected key={name} guard={!hidden}>
          <Tabs.Screen name={name} options={{ title: label }} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
