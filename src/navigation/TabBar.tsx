import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { EdgeFade } from '../components/EdgeFade';
import { Icon, type IconName } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { useBottomInset } from '../components/Screen';
import { Touchable } from '../components/Touchable';
import { useThemedStyles } from '../context/ThemeContext';
import { useStartDecision } from '../hooks/useStartDecision';
import type { Colors } from '../theme/colors';
import {
  CONTENT_COLUMN,
  FLOATING_SHADOW,
  LAYOUT,
  createSurface,
} from '../theme/layout';
import type { TabParamList } from './types';

// iOS has no trait for a tab, and VoiceOver would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** `name` replaces a shortened `label` for screen readers. */
type Tab = { label: string; name?: string; icon: IconName };

const TABS: Record<keyof TabParamList, Tab> = {
  Home: { label: 'Home', icon: 'home-variant-outline' },
  History: { label: 'Record', icon: 'book-open-blank-variant-outline' },
  DecisionType: { label: 'Type', name: 'Decision type', icon: 'dots-grid' },
};

/** A floating capsule of tabs, with "New decision" beside it. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useThemedStyles(createStyles);
  const bottom = useBottomInset();
  const startDecision = useStartDecision();
  return (
    <>
      <EdgeFade
        edge="bottom"
        height={bottom + LAYOUT.tabBarHeight + LAYOUT.screenMargin}
        solidHeight={bottom + LAYOUT.tabBarHeight / 2}
      />
      <View style={[styles.bar, { bottom }]}>
        <View role="tablist" style={styles.capsule}>
          {state.routes.map((route, index) => {
            const { label, name, icon } =
              TABS[route.name as keyof TabParamList];
            const isSelected = index === state.index;
            const color = isSelected ? 'text' : 'captionText';
            return (
              <Touchable
                key={route.key}
                role={TAB_ROLE}
                aria-label={name ?? label}
                aria-selected={isSelected}
                style={[styles.tab, isSelected && styles.selectedTab]}
                onPress={() => {
                  navigation.emit({
                    type: 'tabPress',
                    target: route.key,
                    canPreventDefault: true,
                  });
                  navigation.navigate(route.name);
                }}
              >
                <Icon name={icon} color={color} />
                <AppText
                  weight="semiBold"
                  color={color}
                  maxFontSizeMultiplier={1.3}
                  style={styles.label}
                >
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <IconButton
          icon="plus"
          label="New decision"
          variant="primary"
          size={LAYOUT.tabBarHeight}
          onPress={startDecision}
        />
      </View>
    </>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    bar: {
      ...CONTENT_COLUMN,
      position: 'absolute',
      flexDirection: 'row',
      gap: 10,
      pointerEvents: 'box-none',
    },
    capsule: {
      ...createSurface(colors),
      ...FLOATING_SHADOW,
      flex: 1,
      flexDirection: 'row',
      height: LAYOUT.tabBarHeight,
      padding: 4,
      borderRadius: LAYOUT.capsuleRadius,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: LAYOUT.capsuleRadius,
    },
    selectedTab: { backgroundColor: colors.controlBackground },
    label: { fontSize: 11, lineHeight: 15 },
  });
}
