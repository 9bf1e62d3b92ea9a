import { focusManager, onlineManager } from '@tanstack/react-query';

/** True while the phone has a network and the app is in the foreground. */
export function isConnectable(): boolean {
  return onlineManager.isOnline() && focusManager.isFocused();
}

/** Calls `listener` each time that `isConnectable` changes. Returns the function that stops it. */
export function subscribeToConnectivity(
  listener: (isConnectable: boolean) => void,
): () => void {
  let previousValue = isConnectable();

  function reportChange(): void {
    if (isConnectable() !== previousValue) {
      previousValue = !previousValue;
      listener(previousValue);
    }
  }

  const stopCallbacks = [
    onlineManager.subscribe(reportChange),
    focusManager.subscribe(reportChange),
  ];
  return () => stopCallbacks.forEach(stopListener => stopListener());
}
