import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  parseIndiaDateTime,
  toIndiaTime,
} from '@ekraah/core/time';
import { useState } from 'react';
import { devEndpoints } from '../../api/endpoints';
import { useDevMutation, useDevQuery } from './queries';
import { Section } from './Section';

const JUMPS_MS = {
  '+5 min': 5 * MINUTE_MS,
  '+30 min': 30 * MINUTE_MS,
  '+2 h': 2 * HOUR_MS,
  '+1 day': DAY_MS,
};

export function ClockSection() {
  const { data: clock } = useDevQuery(devEndpoints.getClock);
  const { mutate: setClock, error, isPending } = useDevMutation(devEndpoints.setClock);
  const [targetTime, setTargetTime] = useState('');
  if (!clock) return null;

  const now = new Date(clock.now);
  const stopClockAt = (time: Date) => setClock({ now: time.toISOString() });
  const jumpToTargetTime = () => {
    const [date = '', timeOfDay] = targetTime.split('T');
    stopClockAt(parseIndiaDateTime(date, timeOfDay));
  };

  return (
    <Section title="Clock" error={error}>
      <div className="panel-field">
        <div>
          <time dateTime={clock.now}>{toIndiaTime(now).toFormat('ccc d LLL, h:mm a')}</time>
          <p>{clock.isStopped ? 'Stopped' : 'Running'}, India time</p>
        </div>
        <button
          className="panel-button"
          disabled={isPending}
          onClick={() => setClock({ now: clock.isStopped ? null : clock.now })}
        >
          {clock.isStopped ? 'Resume real time' : 'Stop'}
        </button>
      </div>
      <div className="panel-row">
        {Object.entries(JUMPS_MS).map(([label, milliseconds]) => (
          <button
            key={label}
            className="panel-button"
            disabled={isPending}
            onClick={() => stopClockAt(addMilliseconds(now, milliseconds))}
          >
            {label}
          </button>
        ))}
      </div>
      <form className="panel-field" action={jumpToTargetTime}>
        <input
          type="datetime-local"
          aria-label="Time to jump to"
          required
          max="2099-12-31T23:59"
          value={targetTime}
          onChange={({ target }) => setTargetTime(target.value)}
        />
        <button className="panel-button" disabled={isPending}>
          Jump
        </button>
      </form>
    </Section>
  );
}
