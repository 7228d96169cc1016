import { MAX_VIA_POINTS } from '@ekraah/core/api/routing';
import type { NamedPoint } from '@ekraah/core/geometry';
import { getArrivalTime } from '@ekraah/core/rides';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  Field,
  IconButton,
  Note,
  Row,
  Skeleton,
  Text,
  TextButton,
  Timeline,
  useTheme,
  type TimelineStop,
} from '../../../design-system';
import { formatDistance, formatDuration } from '../../../i18n';
import { translateError } from '../../../services';
import { PlacePicker } from '../../places';
import type { OfferForm } from './use-offer-form';
import { useRouteEditor, type RouteSlot } from './use-route-editor';

export function RouteFields({ form }: { form: OfferForm }) {
  const { t } = useTranslation('offerRide', { keyPrefix: 'route' });
  const { colors } = useTheme();
  const [openSlot, setOpenSlot] = useState<RouteSlot | null>(null);
  const { choosePlace, reverseRoute, removeVia, isMovedPoint } = useRouteEditor(form);
  const { draft, route, departAt, errors } = form;
  const error = errors.origin ?? errors.destination;

  function createStop(slot: RouteSlot, point: NamedPoint | null, elapsedMin: number | undefined) {
    const prompt = t(`prompts.${getSlotName(slot)}`);
    return {
      title: point?.label ?? prompt,
      caption: point && isMovedPoint(point) ? t('movedToPublicPoint') : undefined,
      at: elapsedMin === undefined ? undefined : getArrivalTime(departAt, elapsedMin),
      isMuted: point === null,
      accessibilityLabel: point ? `${prompt}: ${point.label}` : prompt,
      onPress: () => setOpenSlot(slot),
    };
  }

  const stops: TimelineStop[] = [
    {
      kind: 'pickup',
      ...createStop('origin', draft.origin, route && 0),
      trailing: route && (
        <IconButton
          variant="raised"
          size={32}
          icon="swap-vertical"
          label={t('reverse')}
          onPress={reverseRoute}
        />
      ),
    },
    ...draft.via.map((point, index): TimelineStop => ({
      kind: 'stop',
      ...createStop(index, point, route?.viaMinutes[index]),
      trailing: (
        <IconButton
          size={32}
          icon="close"
          color="muted"
          label={t('removeStop', { name: point.label })}
          onPress={() => removeVia(index)}
        />
      ),
    })),
    { kind: 'drop', ...createStop('destination', draft.destination, route?.durationMin) },
  ];

  return (
    <>
      <Field isLabelHidden label={t('label')} error={error}>
        <Card gap="sm" paddingY="md" style={error !== undefined && { borderColor: colors.danger }}>
          <Timeline stops={stops} />
          {draft.origin && draft.destination && (
            <Row wrap justify="space-between" paddingY="xs">
              <TextButton
                icon="add"
                label={t('addStop')}
                isDisabled={draft.via.length >= MAX_VIA_POINTS}
                onPress={() => setOpenSlot('newVia')}
              />
              <RouteLength form={form} />
            </Row>
          )}
        </Card>
      </Field>
      <RouteNotice form={form} />
      <PlacePicker
        isOpen={openSlot !== null}
        title={t(`prompts.${getSlotName(openSlot)}`)}
        near={draft.origin ?? draft.destination ?? undefined}
        onSelect={(place) => {
          if (openSlot !== null) choosePlace(openSlot, place);
        }}
        onClose={() => setOpenSlot(null)}
      />
    </>
  );
}

function RouteLength({ form: { route, isRouting } }: { form: OfferForm }) {
  const { t } = useTranslation('offerRide');
  if (isRouting) return <Skeleton width={96} />;
  if (!route) return null;
  const length = `${formatDistance(route.distanceKm)} · ${formatDuration(route.durationMin)}`;
  return (
    <Text variant="caption" color="muted" align="right">
      {route.source === 'streets' ? length : t('route.approximate', { length })}
    </Text>
  );
}

function RouteNotice({ form: { route, routeQuery, errors } }: { form: OfferForm }) {
  const { t } = useTranslation(['offerRide', 'common']);
  if (routeQuery.error && !route) {
    const action = { label: t('common:actions.retry'), onPress: routeQuery.refetch };
    return (
      <Banner
        tone="danger"
        title={t('route.failed')}
        message={translateError(routeQuery.error)}
        action={action}
      />
    );
  }
  if (route?.source !== 'direct' || errors.destination) return null;
  return <Note message={t('route.directHint')} />;
}

function getSlotName(slot: RouteSlot | null) {
  return slot === 'origin' || slot === 'destination' ? slot : 'via';
}
