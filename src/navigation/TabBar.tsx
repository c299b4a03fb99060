import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {AppText} from '@shared/components';
import {colors, sizes, spacing} from '@shared/constants/theme';
import {SWELL_SPRING, TabBarSwell} from './TabBarSwell';

const ICON_SIZE = 21;
const LIFT = 4;
const WIDEST_TAB = 96;

/** Takes each tab's `title` and `tabBarIcon` from its options. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const [widthsByKey, setWidthsByKey] = useState<Record<string, number>>({});
  const widths = state.routes.map(route => widthsByKey[route.key] ?? 0);
  const activeWidth = widths[state.index];
  const activeLeft = widths
    .slice(0, state.index)
    .reduce((sum, width) => sum + width, 0);

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View
        role="tablist"
        style={[styles.tabs, {maxWidth: widths.length * WIDEST_TAB}]}>
        {activeWidth ? (
          <TabBarSwell
            left={activeLeft}
            width={activeWidth}
            homeBar={insets.bottom}
          />
        ) : null}
        {state.routes.map(({key, name, params}, index) => (
          <Tab
            key={key}
            label={descriptors[key]?.options.title ?? name}
            icon={descriptors[key]?.options.tabBarIcon}
            focused={index === state.index}
            onWidth={width =>
              setWidthsByKey(known => ({...known, [key]: width}))
            }
            onPress={() => {
              const {defaultPrevented} = navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              if (index !== state.index && !defaultPrevented) {
                navigation.navigate(name, params);
              }
            }}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  label: string;
  icon: BottomTabNavigationOptions['tabBarIcon'];
  focused: boolean;
  onWidth: (width: number) => void;
  onPress: () => void;
}

function Tab({label, icon, focused, onWidth, onPress}: TabProps) {
  const lift = useAnimatedStyle(() => ({
    transform: [{translateY: withSpring(focused ? -LIFT : 0, SWELL_SPRING)}],
  }));
  const color = focused ? colors.onPrimary : colors.textMuted;

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={focused}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onLayout={event => onWidth(event.nativeEvent.layout.width)}
      onPress={onPress}
      style={({pressed}) => [styles.tab, pressed && styles.pressed]}>
      <Animated.View style={[styles.icon, lift]}>
        {icon?.({focused, color, size: ICON_SIZE})}
      </Animated.View>
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={[styles.label, {color}]}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: {flexDirection: 'row', width: '100%', height: sizes.tabBar},
  // A longer label gets a wider tab, so that it always fits on the swell.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
  pressed: {opacity: 0.6},
  icon: {alignItems: 'center', justifyContent: 'center', width: 42, height: 24},
  label: {fontSize: 11, lineHeight: 14},
});
