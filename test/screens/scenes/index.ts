import { listOnboardingScenes, listProfileScenes, listVerificationScenes } from './account';
import { listDriverScenes } from './driver';
import { listBookingScenes, listSearchScenes } from './rider';
import { SCENE_TIME } from '../data/seeder';
import type { Scene } from './scene';
import { listHomeScenes, listWalletScenes } from './tabs';
import { listTravelScenes } from './travel';
import { listWebScenes } from './web';

/** Readings are imported by a command, so the API cannot seed one. */
const AIR_READING = { aqi: 142, band: 'moderate', station: 'Wakad, Pune', measuredAt: SCENE_TIME };

/** The whole catalogue, for the result of `seedSceneData`. */
export function listScenes(data): Scene[] {
  return [
    listOnboardingScenes,
    listHomeScenes,
    listSearchScenes,
    listBookingScenes,
    listDriverScenes,
    listTravelScenes,
    listWalletScenes,
    listVerificationScenes,
    listProfileScenes,
    listWebScenes,
  ]
    .flatMap((listGroup) => listGroup(data))
    .map((scene) => ({
      // The live trip's driver reports the phone's position, which must not move the car.
      location: data.liveTrip.carPosition,
      ...scene,
      responses: { 'GET /air': AIR_READING, ...scene.responses },
    }));
}
