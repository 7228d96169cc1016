import { SPACE } from '@ekraah/core/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, LargeHeader } from './Header';
import { Page, type PageContentProps } from './Page';

interface ScreenProps extends PageContentProps {
  title?: string;
  subtitle?: string;
  headerRight?: ReactNode;
  /** Defaults to going back, where there is a previous screen. */
  onBack?: () => void;
}

/** A screen of the stack, with a back chevron and a centred title. */
export function Screen({ title, subtitle, headerRight, onBack, ...content }: ScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const goBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;
  const header = (
    <Header title={title} subtitle={subtitle} right={headerRight} onBack={onBack ?? goBack} />
  );
  return <Page header={header} bottomInset={insets.bottom} {...content} />;
}

interface TabScreenProps extends PageContentProps {
  title?: string;
  /** A small line above the title. */
  overline?: string;
  headerRight?: ReactNode;
}

/** A tab's screen, with a large title on the left. The tab bar covers the bottom inset. */
export function TabScreen({ title, overline, headerRight, ...content }: TabScreenProps) {
  const header =
    title === undefined ? (
      <View style={{ height: SPACE.md }} />
    ) : (
      <LargeHeader title={title} overline={overline} right={headerRight} />
    );
  return <Page header={header} bottomInset={0} {...content} />;
}
