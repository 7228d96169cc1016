import { useState } from 'react';
import { Section } from './Section';
import { useCarSimulation } from './use-car-simulation';
import { useStartedRides, type StartedRide } from './use-started-rides';

/** The app treats a much higher speed as a GPS fault. */
const SPEEDS_KMH = [30, 60, 100, 150];
const DEFAULT_SPEED_KMH = 100;

export function CarSection({ phoneIds }: { phoneIds: string[] }) {
  const startedRides = useStartedRides(phoneIds);
  return (
    <Section title="Car">
      {startedRides.length === 0 && <p>Start a ride on a phone to drive its car from here.</p>}
      {startedRides.map((ride) => (
        <CarControls key={`${ride.phoneId}:${ride.roster.ride.id}`} startedRide={ride} />
      ))}
    </Section>
  );
}

function CarControls({ startedRide }: { startedRide: StartedRide }) {
  const [isDriving, setIsDriving] = useState(false);
  const [speedKmh, setSpeedKmh] = useState(DEFAULT_SPEED_KMH);
  const { km, nextStop, isAtStop, skipToStop } = useCarSimulation(
    startedRide,
    isDriving ? speedKmh : 0,
  );
  const { phoneId, roster } = startedRide;
  const stopName = nextStop ? `the ${nextStop.kind} of ${nextStop.rider.name}` : 'the destination';

  return (
    <>
      <p>
        Phone {phoneId}: km {km.toFixed(1)} of {roster.ride.distanceKm.toFixed(1)},{' '}
        {isAtStop ? 'waiting at' : 'before'} {stopName}.
      </p>
      <div className="panel-row">
        <button
          className="panel-button"
          aria-pressed={isDriving}
          onClick={() => setIsDriving(!isDriving)}
        >
          Drive
        </button>
        <button className="panel-button" disabled={isAtStop} onClick={skipToStop}>
          Skip to next stop
        </button>
      </div>
      <label className="panel-field">
        Speed
        <select value={speedKmh} onChange={({ target }) => setSpeedKmh(Number(target.value))}>
          {SPEEDS_KMH.map((speed) => (
            <option key={speed} value={speed}>
              {speed} km/h
            </option>
          ))}
        </select>
      </label>
    </>
  );
}
