import type { AirQuality } from '@ekraah/core/api/air';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  Divider,
  ListGroup,
  ListRow,
  Note,
  Pill,
  Row,
  Screen,
  SectionHeader,
  SectionLabel,
  Text,
} from '../../design-system';
import { formatTimeAgo } from '../../i18n';
import { useNow } from '../../services';
import { BAND_TONES } from './band-scale';
import { BandScale } from './BandScale';
import { useAirQuality } from './queries';
import { SharingSavings } from './SharingSavings';

export function AirQualityScreen() {
  const { t } = useTranslation('air');
  const reading = useAirQuality();

  return (
    <Screen title={t('title')}>
      {reading ? <ReadingDetails reading={reading} /> : <Banner message={t('unavailable')} />}
      <SectionHeader title={t('savings.heading')} />
      <SharingSavings />
    </Screen>
  );
}

function ReadingDetails({ reading }: { reading: AirQuality }) {
  const { t } = useTranslation('air');
  const now = useNow();
  const { aqi, band, station, measuredAt } = reading;

  return (
    <>
      <Card gap="sm">
        <Row justify="space-between">
          <SectionLabel title={t('index')} />
          <Pill icon="leaf" tone={BAND_TONES[band]} label={t(`bands.${band}.name`)} />
        </Row>
        <Text variant="hero" color={BAND_TONES[band]}>
          {aqi}
        </Text>
        <BandScale reading={reading} />
        <Divider />
        <Note icon="location-outline" message={`${station} · ${formatTimeAgo(measuredAt, now)}`} />
      </Card>
      <ListGroup>
        <ListRow icon="car-outline" title={t('inCar')} subtitle={t(`bands.${band}.inCar`)} />
        <ListRow icon="walk-outline" title={t('outdoors')} subtitle={t(`bands.${band}.outdoors`)} />
      </ListGroup>
    </>
  );
}
