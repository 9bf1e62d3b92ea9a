import './SplitView.css';

import type { ReactElement, ReactNode } from 'react';
import { NavLink, useLocation } from 'react-router';

import { moveRowFocus } from './moveRowFocus';

interface SplitViewProps {
  listLabel: string;
  list: ReactNode;
  children: ReactNode;
}

/** A queue beside its selected item. */
export function SplitView({
  listLabel,
  list,
  children,
}: SplitViewProps): ReactElement {
  return (
    <div className="split-view">
      <nav
        className="split-list"
        aria-label={listLabel}
        onKeyDown={moveRowFocus}
      >
        {list}
      </nav>
      <div className="split-detail">{children}</div>
    </div>
  );
}

interface QueueLinkProps {
  path: string;
  title: string;
  timeText: string;
  summary: string;
  badge?: ReactNode;
}

export function QueueLink({
  path,
  title,
  timeText,
  summary,
  badge,
}: QueueLinkProps): ReactElement {
  const { search } = useLocation();
  return (
    <NavLink className="queue-link row-link" to={{ pathname: path, search }}>
      <strong className="truncated">{title}</strong>
      <span className="caption">{timeText}</span>
      <span className="truncated secondary">{summary}</span>
      <span>{badge}</span>
    </NavLink>
  );
}

interface DetailHeaderProps {
  title: string;
  subtitle: ReactNode;
  actions: ReactNode;
}

export function DetailHeader({
  title,
  subtitle,
  actions,
}: DetailHeaderProps): ReactElement {
  return (
    <header className="detail-header">
      <div className="two-line-text">
        <h2 className="truncated">{title}</h2>
        <div className="truncated caption">{subtitle}</div>
      </div>
      <div className="page-actions">{actions}</div>
    </header>
  );
}
