import type { OwnVehicle, Vehicle } from '@ekraah/core/entities';
import { maskPlate } from '@ekraah/core/plates';
import type { Row } from '../../lib/database';

export function toVehicle(
  vehicle: Row.Vehicle,
  { isPlateVisible }: { isPlateVisible: boolean },
): Vehicle {
  return {
    id: vehicle.id,
    make: vehicle.make,
    model: vehicle.model,
    colour: vehicle.colour,
    plate: isPlateVisible ? vehicle.plate : maskPlate(vehicle.plate),
    seatCount: vehicle.seatCount,
    fuelType: vehicle.fuelType,
    kmPerLitre: vehicle.kmPerLitre,
  };
}

export function toOwnVehicle(vehicle: Row.Vehicle): OwnVehicle {
  return { ...toVehicle(vehicle, { isPlateVisible: true }), verification: vehicle.verification };
}
