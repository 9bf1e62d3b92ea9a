import './feedback.css';

import { CircleAlert, Info } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import { useErrorMessage } from '../hooks/useErrorMessage';
import type { Tone } from './Badge';

interface NoticeProps {
  tone: Tone;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone, action, children }: NoticeProps): ReactElement {
  const isUrgent = tone === 'warning' || tone === 'error';
  return (
    <div className={`notice tone-${tone}`} role={isUrgent ? 'alert' : 'status'}>
      {isUrgent ? <CircleAlert /> : <Info />}
      <p>{children}</p>
      {action}
    </div>
  );
}

export function ErrorNotice({
  error,
  action,
}: {
  error: Error;
  action?: ReactNode;
}): ReactElement {
  const { getErrorMessage } = useErrorMessage();
  return (
    <Notice tone="error" action={action}>
      {getErrorMessage(error)}
    </Notice>
  );
}
