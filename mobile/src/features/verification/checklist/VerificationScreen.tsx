import { MAX_VEHICLE_COUNT } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  ListRow,
  Note,
  QueryFallback,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonList,
  TextButton,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation';
import { refreshVerification, useDocuments, useVehicles } from '../queries';
import { buildChecklist } from './checklist';
import { ChecklistAction } from './ChecklistAction';
import { ChecklistSummary } from './ChecklistSummary';
import { DocumentRow } from './DocumentRow';
import { VehicleCard } from './VehicleCard';

const SKELETON = (
  <>
    <Skeleton height={152} radius="card" />
    <SkeletonList shape="row" count={4} />
  </>
);

export function VerificationScreen({ navigation }: ScreenProps<'Verification'>) {
  const { t } = useTranslation('verification');
  const documentsQuery = useDocuments();
  const vehiclesQuery = useVehicles();
  const documents = documentsQuery.data;
  const vehicles = vehiclesQuery.data;

  if (!documents || !vehicles) {
    const error = documentsQuery.error ?? vehiclesQuery.error;
    return (
      <Screen title={t('title')}>
        <QueryFallback query={{ error, refetch: refreshVerification }} skeleton={SKELETON} />
      </Screen>
    );
  }

  const checklist = buildChecklist(documents, vehicles);
  const openVehicleForm = () => navigation.navigate('AddVehicle');

  return (
    <Screen
      title={t('title')}
      footer={<ChecklistAction {...checklist} />}
      onRefresh={refreshVerification}
    >
      <ChecklistSummary {...checklist} />

      <SectionHeader title={t('sections.identity')} caption={t('sections.identityCaption')} />
      <ListGroup>
        <DocumentRow type="id" documents={documents} />
        <DocumentRow type="selfie" documents={documents} />
      </ListGroup>

      <SectionHeader title={t('sections.driving')} caption={t('sections.drivingCaption')} />
      <ListGroup>
        <DocumentRow type="licence" documents={documents} />
        {vehicles.length === 0 && (
          <ListRow
            icon="car-outline"
            title={t('vehicle.firstTitle')}
            subtitle={t('vehicle.firstHint')}
            onPress={openVehicleForm}
          />
        )}
      </ListGroup>
      {vehicles.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} documents={documents} />
      ))}
      {vehicles.length > 0 && vehicles.length < MAX_VEHICLE_COUNT && (
        <TextButton icon="add" label={t('vehicle.addAnother')} onPress={openVehicleForm} />
      )}

      <Note icon="lock-closed-outline" message={t('privacy')} />
    </Screen>
  );
}
