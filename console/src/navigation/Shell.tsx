import './Shell.css';

import { onlineManager } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';

import { Brand } from '../components/Brand';
import { IconButton } from '../components/Button';
import { LanguageSelect } from '../components/LanguageSelect';
import { Notice } from '../components/Notice';
import { useConnection } from '../hooks/useConnection';
import { BookingSearchForm } from '../modules/bookings/list/BookingSearchForm';
import { endSession } from '../services/auth.service';
import { SectionLinks } from './SectionLinks';

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function Shell({ agentEmail }: { agentEmail: string }): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const isOnline = useSyncExternalStore(subscribeToOnlineState, () =>
    onlineManager.isOnline(),
  );

  return (
    <div className="shell">
      <aside className="sidebar">
        <a className="skip-link" href="#main">
          {t('common.skipToContent')}
        </a>
        <Brand />
        <BookingSearchForm />
        <SectionLinks />
        <div className="sidebar-footer">
          <LanguageSelect />
          <div className="sidebar-account">
            <span className="truncated">{agentEmail}</span>
            <IconButton
              icon={LogOut}
              label={t('auth.signOut')}
              onClick={() => void endSession(connection)}
            />
          </div>
        </div>
      </aside>
      <main id="main" tabIndex={-1}>
        {!isOnline && <Notice tone="warning">{t('common.offline')}</Notice>}
        <Outlet />
      </main>
    </div>
  );
}
