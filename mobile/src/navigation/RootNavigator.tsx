import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTheme } from '../design-system';
import { FEATURES } from '../features';
import { onboardingFeature } from '../features/onboarding';
import { getPlatform, useCurrentUser } from '../services';
import { createLinking } from './linking';
import type { StackParams } from './params';
import { ScreenScope } from './ScreenScope';
import { TabNavigator } from './TabNavigator';
import type { AppFeature } from './types';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const { profileComplete } = useCurrentUser();
  const theme = useNavigationTheme();
  const { linkPrefixes, initialNavigationState } = getPlatform();
  // Onboarding is in both lists, so its screens stay on the stack when the profile is completed.
  const features = profileComplete ? FEATURES : [onboardingFeature];

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialNavigationState}
      linking={linkPrefixes && createLinking(linkPrefixes)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(props) => <ScreenScope {...props} />}
      >
        {profileComplete && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {features.flatMap(renderScreens)}
      </Stack.Navigator>
      {features.map(({ Background }, index) => Background && <Background key={index} />)}
    </NavigationContainer>
  );
}

function renderScreens({ screens = {} }: AppFeature) {
  // AppFeature has already matched each component to its route's params.
  const entries = Object.entries(screens) as [keyof StackParams, ComponentType][];
  return entries.map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return {
    dark: colorScheme === 'dark',
    fonts: DarkTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.sos,
    },
  };
}
