import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Guard } from '@/components/ui/Guard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/useUnreadCount';

const TABS = [
  { route: 'index', label: 'Home', icon: 'home' },
  { route: 'requests', label: 'Requests', icon: 'document-text' },
  { route: 'announcements', label: 'Announcements', icon: 'megaphone' },
  { route: 'profile', label: 'Profile', icon: 'person' },
] as const;

interface Props {
  current: string | undefined;
  bottom: number;
  navigation: BottomTabBarProps['navigation'];
}

export const TabBar = memo(function TabBar(props: Props): ReactElement {
  return (
    <Guard fallback={() => <Bar {...props} unread={0} />}>
      <BarWithCount {...props} />
    </Guard>
  );
});

function BarWithCount(props: Props): ReactElement {
  return <Bar {...props} unread={useUnreadCount()} />;
}

/** Each tab takes the width that its label needs, so that "Announcements" is whole on the narrowest phone. */
function Bar({ current, bottom, navigation, unread }: Props & { unread: number }): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {TABS.map(({ route, label, icon }) => {
        const selected = current === route;
        const color = selected ? colors.onBrand : colors.onBrandMuted;
        const count = route === 'announcements' ? unread : 0;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={selected}
            aria-label={count > 0 ? `${label}, ${count} unread` : label}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text size="smallest" weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.brand },
  tab: { flexGrow: 1, minWidth: '20%', alignItems: 'center', gap: 2, paddingVertical: 10 },
  // Over the icon, but after the label, so that the tab's words are in the order of its spoken name.
  badge: { position: 'absolute', top: 10, width: 32 },
});
