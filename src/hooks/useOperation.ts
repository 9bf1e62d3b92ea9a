import {
  ApiError,
  type OperationInput,
  type OperationResult,
} from '@corsia/domain';
import {
  onlineManager,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { AppOperationName } from '@/services/api.service';

import { useServices } from './useServices';

export type OperationMutation<Name extends AppOperationName> =
  UseMutationResult<OperationResult<Name>, ApiError, OperationInput<Name>>;

/** Calls a server operation. Offline it fails at once, so that nothing is sent later unexpectedly. */
export function useOperation<Name extends AppOperationName>(
  operation: Name,
): OperationMutation<Name> {
  const { api } = useServices();
  return useMutation({
    mutationFn: input => {
      if (!onlineManager.isOnline()) {
        throw new ApiError('offline', `${operation} requires a network`);
      }
      return api.callOperation(operation, input);
    },
  });
}
