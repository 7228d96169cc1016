import { getPriceCapInr, getSuggestedPriceInr, MINIMUM_FARE_INR } from '@ekraah/core/fares';
import { SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { Card, Field, ListGroup, ListRow, Note, Row, Text, useTheme } from '../../../design-system';
import { formatRupees } from '../../../i18n';
import { PriceStepper } from './PriceStepper';
import type { OfferForm } from './use-offer-form';

export function PriceField({ form: { route, offer, errors, setField } }: { form: OfferForm }) {
  const { t } = useTranslation('offerRide', { keyPrefix: 'price' });
  const { colors } = useTheme();
  const label = t('label');

  if (!route || !offer || errors.destination) {
    return (
      <ListGroup>
        <ListRow title={label} subtitle={t('needsRoute')} />
      </ListGroup>
    );
  }

  const priceInr = offer.pricePerSeatInr;
  const suggestedInr = getSuggestedPriceInr(route.distanceKm);
  const capInr = getPriceCapInr(route.distanceKm);
  const hasError = errors.price !== undefined;
  return (
    <>
      <Field isLabelHidden label={label} error={errors.price}>
        <Card gap="xxs" paddingY="md" style={hasError && { borderColor: colors.danger }}>
          <Row gap="none" style={{ marginRight: -SPACE.sm }}>
            <Text flex variant="strong">
              {label}
            </Text>
            <PriceStepper
              label={label}
              priceInr={priceInr}
              suggestedInr={suggestedInr}
              capInr={capInr}
              hasError={hasError}
              onChange={(newPriceInr) => setField('pricePerSeatInr', newPriceInr)}
            />
          </Row>
          <Text variant="caption" color="muted">
            {t('range', { suggested: formatRupees(suggestedInr), cap: formatRupees(capInr) })}
          </Text>
        </Card>
      </Field>
      {priceInr > 0 && priceInr < MINIMUM_FARE_INR && !hasError && (
        <Note message={t('minimumFare', { amount: formatRupees(MINIMUM_FARE_INR) })} />
      )}
    </>
  );
}
