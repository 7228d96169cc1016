import type { User } from '@ekraah/core/entities';
import type { Tone } from '@ekraah/core/tokens';
import {
  fileTrayFullOutline,
  idCardOutline,
  logOutOutline,
  peopleOutline,
  receiptOutline,
  warningOutline,
} from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { Avatar, Icon, LanguageSwitch, Logo, Pill } from '../../components';
import { useCases } from '../cases/queries';
import { useShortcut } from '../components';
import { useIncidents } from '../incidents/queries';
import { SoundStatus } from '../incidents/SoundStatus';
import { SignOutButton } from '../sign-in/SignOutButton';
import { useVerificationQueue } from '../verification/queries';

export function Sidebar({ reviewer }: { reviewer: User }) {
  const { t } = useTranslation(['console', 'common']);
  const verifications = useVerificationQueue();
  const cases = useCases('open');
  const incidents = useIncidents('open');
  return (
    <aside className="sidebar">
      <div className="sidebar-brand row">
        <Logo size={40} />
        <div className="row-text">
          <h2>{t('common:appName')}</h2>
          <span className="caption">{t('title')}</span>
        </div>
      </div>
      <nav>
        <SectionLink
          section="verification"
          shortcut="V"
          icon={idCardOutline}
          queue={verifications}
        />
        <SectionLink section="cases" shortcut="Q" icon={fileTrayFullOutline} queue={cases} />
        <SectionLink
          section="incidents"
          shortcut="I"
          icon={warningOutline}
          queue={incidents}
          tone="danger"
        />
        <SectionLink section="users" shortcut="U" icon={peopleOutline} />
        <SectionLink section="audit" shortcut="L" icon={receiptOutline} />
      </nav>
      <SoundStatus />
      <LanguageSwitch />
      <div className="sidebar-account row">
        <Avatar name={reviewer.name} photoUrl={reviewer.photoUrl} />
        <div className="row-text">
          <strong>{reviewer.name}</strong>
          <span className="caption">{reviewer.email}</span>
        </div>
        <SignOutButton
          variant="quiet"
          icon={logOutOutline}
          aria-label={t('signOut')}
          title={t('signOut')}
        />
      </div>
    </aside>
  );
}

interface SectionLinkProps {
  section: 'verification' | 'cases' | 'incidents' | 'users' | 'audit';
  shortcut: string;
  icon: string;
  queue?: { data?: unknown[]; hasNextPage: boolean };
  tone?: Tone;
}

function SectionLink({ section, shortcut, icon, queue, tone = 'neutral' }: SectionLinkProps) {
  const { t } = useTranslation('console');
  const linkRef = useShortcut<HTMLAnchorElement>(shortcut);
  const itemCount = queue?.data?.length ?? 0;
  return (
    <NavLink ref={linkRef} to={`/${section}`} aria-keyshortcuts={shortcut}>
      <Icon icon={icon} />
      <span className="row-text">{t(`${section}.title`)}</span>
      {itemCount > 0 && (
        <Pill tone={tone}>
          {itemCount}
          {queue?.hasNextPage && '+'}
        </Pill>
      )}
      <kbd aria-hidden>{shortcut}</kbd>
    </NavLink>
  );
}
