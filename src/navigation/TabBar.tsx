import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { radius, space } from '../constants/layout';
import { palette } from '../constants/palette';
import { TAB_LABEL_SCALE_LIMIT } from '../constants/typography';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {TABS.map(({ home, icon }, index) => {
        const route = state.routes[index];
        const selected = state.index === index;
        const colour = selected ? 'brand' : 'secondary';
        const open = () => {
          // On the current tab, this event takes its stack back to the first screen.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!selected) navigation.navigate(route.name);
        };
        return (
          <Tappable
            key={home}
            testID={`tab-${home.toLowerCase()}`}
            role="tab"
            aria-selected={selected}
            onPress={open}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon
                name={selected ? icon : `${icon}-outline`}
                size={22}
                colour={colour}
              />
            </View>
            <AppText
              variant="caption"
              weight="semibold"
              colour={colour}
              maxFontSizeMultiplier={TAB_LABEL_SCALE_LIMIT}
            >
              {home}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: 6,
  },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.soft },
});
