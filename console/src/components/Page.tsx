import './Page.css';

import type { ReactElement, ReactNode } from 'react';
import { NavLink } from 'react-router';

import type { LiveList } from '../hooks/useLiveList';
import { QueueCount } from './QueueCount';

interface PageHeaderProps {
  title: string;
  breadcrumb?: ReactNode;
  /** Shown after the title: tabs or badges. */
  accessory?: ReactNode;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  breadcrumb,
  accessory,
  actions,
}: PageHeaderProps): ReactElement {
  return (
    <header className="page-header">
      <title>{`${title} · Corsia`}</title>
      {breadcrumb}
      <h1>{title}</h1>
      {accessory}
      <div className="page-actions">{actions}</div>
    </header>
  );
}

export function PageBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="page-body">
      <div className="page-content">{children}</div>
    </div>
  );
}

export interface Tab {
  path: string;
  label: string;
  /** The work that waits behind the tab. */
  queue?: LiveList<unknown>;
}

export function PageTabs({
  label,
  tabs,
}: {
  label: string;
  tabs: Tab[];
}): ReactElement {
  return (
    <nav className="page-tabs" aria-label={label}>
      {tabs.map(tab => (
        <NavLink key={tab.path} to={tab.path}>
          {tab.label}
          {tab.queue && <QueueCount queues={[tab.queue]} />}
        </NavLink>
      ))}
    </nav>
  );
}

export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <div className="toolbar">{children}</div>;
}
