import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Skeleton } from '../../components/QueryContent';
import { useConnection } from '../../hooks/useConnection';
import {
  endSession,
  type Session,
  subscribeToSession,
} from '../../services/auth.service';
import { AuthLayout } from './AuthLayout';
import { SignInPage } from './SignInPage';

/** Renders `children` for an agent only. Signing out empties the query cache. */
export function SessionGate({
  children,
}: {
  children: (agentEmail: string) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const connection = useConnection();
  const queryClient = useQueryClient();
  const [session, setSession] = useState<Session | null>();

  useEffect(() => subscribeToSession(connection, setSession), [connection]);
  useEffect(() => {
    if (session === null) {
      queryClient.removeQueries();
    }
  }, [queryClient, session]);

  if (session === undefined) {
    return <Skeleton />;
  }
  if (session === null) {
    return <SignInPage />;
  }
  if (!session.isAgent) {
    return (
      <AuthLayout
        title={t('auth.noAccess.title')}
        description={t('auth.noAccess.description', { email: session.email })}
      >
        <Button onClick={() => void endSession(connection)}>
          {t('auth.signOut')}
        </Button>
      </AuthLayout>
    );
  }
  return children(session.email);
}
