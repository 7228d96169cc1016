import type { OwnVehicle } from '@ekraah/core/entities';
import type { VerificationDocument } from '@ekraah/core/verification';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, NumberPlate, Row, Stack, Text, Touchable } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { DocumentRow } from './DocumentRow';

interface VehicleCardProps {
  vehicle: OwnVehicle;
  documents: VerificationDocument[];
}

export function VehicleCard({ vehicle, documents }: VehicleCardProps) {
  const { t } = useTranslation(['verification', 'common']);
  const navigation = useAppNavigation();
  const details = [
    vehicle.colour,
    t('common:seats.count', { count: vehicle.seatCount }),
    t(`vehicle.fuelTypes.${vehicle.fuelType}`),
  ];

  return (
    <ListGroup>
      <Touchable onPress={() => navigation.navigate('EditVehicle', { vehicle })}>
        <Row paddingY="md">
          <Row flex wrap justify="space-between">
            <Stack gap="none" style={{ flexShrink: 1 }}>
              <Text variant="strong">{`${vehicle.make} ${vehicle.model}`}</Text>
              <Text variant="caption" color="muted">
                {details.join(' · ')}
              </Text>
            </Stack>
            <NumberPlate plate={vehicle.plate} />
          </Row>
          <Icon name="chevron-forward" size={17} color="muted" />
        </Row>
      </Touchable>
      <DocumentRow type="rc" vehicleId={vehicle.id} documents={documents} />
    </ListGroup>
  );
}
