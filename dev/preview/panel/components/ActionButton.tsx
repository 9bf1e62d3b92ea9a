import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

interface ActionButtonProps {
  label: string;
  onPress: () => Promise<unknown>;
  isDisabled?: boolean;
}

/** Disabled while `onPress` runs. Shows its error, if it rejects. */
export function ActionButton({
  label,
  onPress,
  isDisabled = false,
}: ActionButtonProps): ReactElement {
  const action = useMutation({ mutationFn: onPress });

  return (
    <>
      <button
        type="button"
        className="button"
        disabled={isDisabled || action.isPending}
        onClick={() => action.mutate()}
      >
        {label}
      </button>
      {action.error && (
        <p role="alert" className="error">
          {action.error.message}
        </p>
      )}
    </>
  );
}
