export const CO2_SAVED_KG_PER_SEAT_KM = 0.12;

// An EV burns no fuel, so its riders are credited with the fuel of a typical car.
export const EV_EQUIVALENT_KM_PER_LITRE = 15;

export function getCo2SavedKg(seatCount: number, segmentKm: number): number {
  return seatCount * segmentKm * CO2_SAVED_KG_PER_SEAT_KM;
}

export function getFuelSavedLitres(
  seatCount: number,
  segmentKm: number,
  vehicle: { fuelType: string; kmPerLitre: number },
): number {
  const kmPerLitre = vehicle.fuelType === 'ev' ? EV_EQUIVALENT_KM_PER_LITRE : vehicle.kmPerLitre;
  return (seatCount * segmentKm) / kmPerLitre;
}
