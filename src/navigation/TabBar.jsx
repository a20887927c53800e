import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { FONTS, RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps & { tabs: { name: string, icon: string }[] }} props */
export function TabBar({ tabs, state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectRoute(route, isSelected) {
    playSelectionHaptic();
    // The selected tab's stack listens to this event and returns to its first screen.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      {tabs.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectRoute(state.routes[index], isSelected)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={isSelected ? 'onBrand' : 'textSecondary'} />
            </View>
            <Text
              variant="axis"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  // The widths follow the labels, so that the longest fits on a 320-point screen.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.brand },
  label: { fontSize: 10.5, letterSpacing: -0.2 },
  selectedLabel: { fontFamily: FONTS.semibold },
}));
