import { type CodeDispatch, emailSchema } from '@corsia/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useActiveLanguage } from '@/hooks/useActiveLanguage';
import { useOperation } from '@/hooks/useOperation';

export interface SentCode extends CodeDispatch {
  email: string;
}

/** Takes the address as it was typed. */
export type CodeRequest = UseMutationResult<SentCode, Error, string>;

export function useCodeRequest(
  sendCode: (email: string) => Promise<CodeDispatch>,
): CodeRequest {
  return useMutation({
    mutationFn: async (rawEmail: string) => {
      const email = emailSchema.parse(rawEmail);
      return { email, ...(await sendCode(email)) };
    },
  });
}

export function useSignInCodeRequest(): CodeRequest {
  const language = useActiveLanguage();
  const requestSignInCode = useOperation('requestSignInCode');
  return useCodeRequest(email =>
    requestSignInCode.mutateAsync({ email, language }),
  );
}
