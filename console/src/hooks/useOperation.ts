import type { ApiError, OperationInput, OperationResult } from '@corsia/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  type AgentOperationName,
  callOperation,
} from '../services/api.service';
import { useConnection } from './useConnection';

export function useOperation<Name extends AgentOperationName>(
  operation: Name,
  options?: { onSuccess: () => void },
): UseMutationResult<OperationResult<Name>, ApiError, OperationInput<Name>> {
  const connection = useConnection();
  return useMutation({
    ...options,
    mutationFn: async (input: OperationInput<Name>) =>
      (await callOperation(connection, operation, input)).result,
  });
}
