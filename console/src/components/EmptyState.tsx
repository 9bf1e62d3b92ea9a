import './feedback.css';

import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function EmptyState({
  icon: Icon,
  title,
  description,
}: EmptyStateProps): ReactElement {
  return (
    <div className="empty-state">
      <span className="empty-state-icon">
        <Icon />
      </span>
      <strong>{title}</strong>
      <p className="secondary">{description}</p>
    </div>
  );
}
