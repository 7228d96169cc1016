import { toIndiaTime } from '@ekraah/core/time';
import { devEndpoints } from '../../api/endpoints';
import { useDevQuery } from '../panel/queries';

/** Shows the backend's time, which the dev panel can stop or move. */
export function StatusBar({ height }: { height: number }) {
  const { data: clock } = useDevQuery(devEndpoints.getClock);
  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      <span>{clock && toIndiaTime(clock.now).toFormat('h:mm')}</span>
      <svg width="52" height="13" viewBox="0 0 52 13" fill="currentColor">
        {[4, 6.5, 9, 11.5].map((barHeight, index) => (
          <rect
            key={barHeight}
            x={index * 4.8}
            y={12 - barHeight}
            width="3.2"
            height={barHeight}
            rx="1"
          />
        ))}
        <rect
          x="25.5"
          y="0.5"
          width="23"
          height="12"
          rx="3.8"
          fill="none"
          stroke="currentColor"
          opacity="0.45"
        />
        <rect x="27.5" y="2.5" width="19" height="8" rx="2.2" />
        <rect x="50" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.45" />
      </svg>
    </div>
  );
}
