import type { SosIncident } from '@ekraah/core/api/safety';
import { chevronForward, cloudOfflineOutline, volumeMuteOutline, warning } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Icon } from '../../components';
import { formatName } from '../../i18n/format';
import { ShortcutButton, TimeAgo } from '../components';
import { useAlarm } from './alarm';
import { describeResponse, isUnanswered } from './incident-state';
import { useIncidents, useIncidentSocket } from './queries';
import './sos-banner.css';

/** Open incidents, above every page. The alarm sounds until each is taken or silenced. */
export function SosBanner() {
  const { t } = useTranslation('console');
  const { data: incidents = [], isError } = useIncidents('open');
  const [silencedPressKeys, setSilencedPressKeys] = useState<string[]>([]);
  const unanswered = incidents.filter(isUnanswered);
  const answered = incidents.filter((incident) => !isUnanswered(incident));
  const pressKeys = unanswered.map(({ id, lastPressedAt }) => `${id} ${lastPressedAt}`);
  const isAlarmActive = pressKeys.some((key) => !silencedPressKeys.includes(key));
  const summary = t('incidents.openCount', { count: incidents.length });
  useIncidentSocket();
  useAlarm(isAlarmActive);

  return (
    <>
      {isError && (
        <p className="offline-banner row" role="alert">
          <Icon icon={cloudOfflineOutline} />
          {t('incidents.offline')}
        </p>
      )}
      {incidents.length > 0 && (
        <section className="sos-banner" aria-label={t('incidents.banner')}>
          <title>{summary}</title>
          <p className="sos-banner-announcement" role="alert">
            {summary}
          </p>
          <div>
            {[...unanswered, ...answered].map((incident) => (
              <BannerRow key={incident.id} incident={incident} />
            ))}
          </div>
          {isAlarmActive && (
            <ShortcutButton
              shortcut="M"
              variant="sos"
              icon={volumeMuteOutline}
              onClick={() => setSilencedPressKeys(pressKeys)}
            >
              {t('alarm.silence')}
            </ShortcutButton>
          )}
        </section>
      )}
    </>
  );
}

function BannerRow({ incident }: { incident: SosIncident }) {
  const { t } = useTranslation('console');
  return (
    <Link to={`/incidents/${incident.id}`} data-unanswered={isUnanswered(incident)}>
      <Icon icon={warning} />
      <strong>{t('incidents.from', { name: formatName(incident.sender) })}</strong>
      <span className="plate">{incident.vehicle.plate}</span>
      <span>
        {describeResponse(t, incident)} · <TimeAgo at={incident.lastPressedAt} />
      </span>
      <Icon icon={chevronForward} />
    </Link>
  );
}
