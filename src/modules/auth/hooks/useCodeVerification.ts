import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';

interface CodeEntry {
  email: string;
  code: string;
}

interface CodeExchange extends CodeEntry {
  customToken: string;
}

export type CodeVerification = UseMutationResult<void, Error, CodeEntry>;

/** Exchanges a code for a custom token and signs in with it. A code works once, so a retry reuses its token. */
export function useCodeVerification(
  exchangeCode: (entry: CodeEntry) => Promise<{ customToken: string }>,
  onVerified?: () => void,
): CodeVerification {
  const { auth } = useServices();
  const [lastExchange, setLastExchange] = useState<CodeExchange | null>(null);

  return useMutation({
    mutationFn: async (entry: CodeEntry) => {
      const isRetry =
        lastExchange?.email === entry.email && lastExchange.code === entry.code;
      const { customToken } = isRetry
        ? lastExchange
        : await exchangeCode(entry);
      setLastExchange({ ...entry, customToken });
      await auth.signInWithToken(customToken);
    },
    onSuccess: () => onVerified?.(),
  });
}
