import { SPACE } from '@ekraah/core/tokens';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, useTheme } from '../design-system';
import { FEATURES } from '../features';
import { getDevice } from '../services';
import type { TabParams } from './params';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Trips', icon: 'car' },
  { name: 'Wallet', icon: 'wallet' },
  { name: 'Profile', icon: 'person' },
] as const;

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => getDevice().playHaptic('selection') }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: SPACE.xxs,
          backgroundColor: colors.page,
        },
      }}
    >
      {TABS.map(({ name, icon }) => {
        const component = FEATURES.map((feature) => feature.tabs?.[name]).find(Boolean);
        if (!component) return null;
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? 'accent' : 'muted'}
                />
              ),
              tabBarLabel: ({ focused }) => (
                <Text
                  variant="tab"
                  color={focused ? 'accent' : 'muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {t(`tabs.${name}`)}
                </Text>
              ),
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}
