import './auth.css';

import type { ReactElement, ReactNode } from 'react';

import { Brand } from '../../components/Brand';
import { LanguageSelect } from '../../components/LanguageSelect';

interface AuthLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthLayout({
  title,
  description,
  children,
}: AuthLayoutProps): ReactElement {
  return (
    <main className="auth-page">
      <title>{`${title} · Corsia`}</title>
      <div className="auth-card">
        <Brand />
        <div>
          <h1>{title}</h1>
          <p className="secondary">{description}</p>
        </div>
        {children}
      </div>
      <LanguageSelect />
    </main>
  );
}
