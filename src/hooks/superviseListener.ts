import { ApiError, SECOND_MS } from '@corsia/domain';

import {
  isConnectable,
  subscribeToConnectivity,
} from '@/providers/connectivity';
import type { Subscription } from '@/services/subscriptions';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

interface ListenerCallbacks<Data> {
  /** `data` is current at this moment. */
  onCurrentData: (data: Data) => void;
  onErrorChange: (error: Error | null) => void;
}

/** Adds to `subscription` a timeout for an unreachable server, and a restart after a failure. */
export function superviseListener<Data>(
  subscription: Subscription<Data>,
  { onCurrentData, onErrorChange }: ListenerCallbacks<Data>,
): () => void {
  let connectedSnapshot: { data: Data } | null = null;
  let hasFailed = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancelTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function startTimeout(): void {
    if (isConnectable()) {
      timeoutId ??= setTimeout(
        () =>
          onErrorChange(
            new ApiError(
              'server_unreachable',
              `no snapshot within ${CONNECTION_TIMEOUT_MS} ms`,
            ),
          ),
        CONNECTION_TIMEOUT_MS,
      );
    }
  }

  function startListener(): () => void {
    hasFailed = false;
    startTimeout();
    return subscription({
      onData: data => {
        cancelTimeout();
        connectedSnapshot = { data };
        onErrorChange(null);
        onCurrentData(data);
      },
      onDisconnect: () => {
        // A listener reports only changes, so its last snapshot was current until now.
        if (connectedSnapshot) {
          onCurrentData(connectedSnapshot.data);
          connectedSnapshot = null;
        }
        startTimeout();
      },
      onError: error => {
        cancelTimeout();
        connectedSnapshot = null;
        hasFailed = true;
        onErrorChange(error);
      },
    });
  }

  let stopListener = startListener();
  const stopFollowingConnectivity = subscribeToConnectivity(canConnect => {
    cancelTimeout();
    if (!canConnect || connectedSnapshot) {
      return;
    }
    onErrorChange(null);
    if (hasFailed) {
      stopListener();
      stopListener = startListener();
    } else {
      startTimeout();
    }
  });

  return () => {
    cancelTimeout();
    stopFollowingConnectivity();
    stopListener();
    onErrorChange(null);
  };
}
