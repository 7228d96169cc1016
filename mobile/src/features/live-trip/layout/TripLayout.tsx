import { GUTTER, RADIUS, SPACE } from '@ekraah/core/tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  IconButton,
  Row,
  SheetAccessoryContext,
  Stack,
  useIsCoveredByModal,
  useTheme,
} from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { SosButton } from '../../safety';
import type { TrackedTrip } from '../use-live-trip';
import { PositionAgePill } from './PositionAgePill';
import type { MapFraming } from './TripMap';

interface TripLayoutProps {
  trip: TrackedTrip;
  renderMap: (framing: MapFraming) => ReactNode;
  banner?: ReactNode;
  /** A `TripPanel`. */
  children: ReactNode;
}

/** The map above a panel. SOS floats on the map, and above any sheet that the panel opens. */
export function TripLayout({ trip, renderMap, banner, children }: TripLayoutProps) {
  const { t } = useTranslation(['liveTrip', 'common']);
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACE.xs;
  // A sheet draws its own SOS button, behind which this one would show through the scrim.
  const controlsOpacity = useIsCoveredByModal() ? 0 : 1;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [showsWholeRoute, setShowsWholeRoute] = useState(false);
  const { ride, vehicle, car } = trip;

  function renderSosButton(closeSheet?: () => Promise<void>) {
    return <SosButton trip={{ rideId: ride.id, vehicle }} closeSheet={closeSheet} />;
  }

  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <View style={styles.mapArea}>
        {renderMap({ showsWholeRoute, insets: { top: headerHeight, bottom: RADIUS.sheet } })}
        <Stack
          gap="sm"
          style={[styles.header, { paddingTop }]}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          {banner}
          <Row justify="space-between" style={styles.passThrough}>
            <Row>
              <IconButton
                variant="overlay"
                icon="chevron-back"
                label={t('common:actions.back')}
                onPress={() => navigation.goBack()}
              />
              {car && (
                <IconButton
                  variant="overlay"
                  icon={showsWholeRoute ? 'locate' : 'map-outline'}
                  label={t(showsWholeRoute ? 'map.followCar' : 'map.showRoute')}
                  onPress={() => setShowsWholeRoute(!showsWholeRoute)}
                />
              )}
            </Row>
            <PositionAgePill at={car?.at} />
          </Row>
        </Stack>
        <Row justify="flex-end" style={[styles.controls, { opacity: controlsOpacity }]}>
          {renderSosButton()}
        </Row>
      </View>
      <SheetAccessoryContext value={renderSosButton}>{children}</SheetAccessoryContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map continues under the panel's rounded corners.
  mapArea: { flexGrow: 1, justifyContent: 'space-between', marginBottom: -RADIUS.sheet },
  header: { paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  controls: {
    paddingHorizontal: SPACE.md,
    marginBottom: RADIUS.sheet + SPACE.xl,
    pointerEvents: 'box-none',
  },
});
