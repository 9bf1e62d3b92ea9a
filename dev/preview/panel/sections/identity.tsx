import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  IDENTITY_OUTCOMES,
  type IdentityOutcome,
} from '../../../fakes/identityOutcomes';
import { FUNCTIONS_BASE_URL } from '../../../stack/addresses';

import type { PanelSection } from '../panelSection';
import { useCustomerId } from '../previewContext';

const OUTCOME_LABELS: Record<IdentityOutcome, string> = {
  verify: 'Verify',
  verify_without_licence: 'Verify without the licence',
  reject: 'Reject',
  wait_for_agent: 'Wait for an agent in the console',
};

async function requestOutcome(
  parameters: Record<string, string>,
): Promise<IdentityOutcome> {
  const response = await fetch(
    `${FUNCTIONS_BASE_URL}/identityOutcome?${new URLSearchParams(parameters).toString()}`,
  );
  return (await response.json()) as IdentityOutcome;
}

function OutcomeChoice({ userId }: { userId: string }): ReactElement {
  const outcomeQuery = useQuery({
    queryKey: ['identityOutcome', userId],
    queryFn: () => requestOutcome({ userId }),
  });
  const update = useMutation({
    mutationFn: (outcome: IdentityOutcome) =>
      requestOutcome({ userId, outcome }),
    onSuccess: () => outcomeQuery.refetch(),
  });
  const selectedOutcome = update.isPending
    ? update.variables
    : outcomeQuery.data;

  return (
    <>
      <p className="hint">
        What happens a few seconds after this customer sends their photos.
      </p>
      {IDENTITY_OUTCOMES.map(outcome => (
        <label key={outcome} className="row">
          {OUTCOME_LABELS[outcome]}
          <input
            type="radio"
            name="identity-outcome"
            checked={outcome === selectedOutcome}
            onChange={() => update.mutate(outcome)}
          />
        </label>
      ))}
      {update.error && <p role="alert">{update.error.message}</p>}
    </>
  );
}

function IdentitySettings(): ReactElement {
  const userId = useCustomerId();
  return userId ? (
    <OutcomeChoice userId={userId} />
  ) : (
    <p className="hint">Sign in to choose the outcome of an identity check.</p>
  );
}

export const section: PanelSection = {
  title: 'Identity check',
  order: 40,
  Content: IdentitySettings,
};
