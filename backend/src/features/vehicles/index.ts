export { toVehicle } from './serializers';
