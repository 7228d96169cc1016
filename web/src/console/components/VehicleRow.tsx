import type { Vehicle } from '@ekraah/core/entities';
import { carOutline } from 'ionicons/icons';
import { IconBadge } from '../../components';
import { formatVehicle } from '../../i18n/format';

export function VehicleRow({ vehicle, caption }: { vehicle: Vehicle; caption?: string }) {
  return (
    <div className="row">
      <IconBadge icon={carOutline} tone="neutral" />
      <div className="row-text">
        <strong>{formatVehicle(vehicle)}</strong>
        {caption && <span className="caption">{caption}</span>}
      </div>
      <span className="plate">{vehicle.plate}</span>
    </div>
  );
}
