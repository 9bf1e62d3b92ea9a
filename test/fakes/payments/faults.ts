import {
  type PaymentProvider,
  PaymentProviderError,
} from '../../../functions/src/providers/paymentProvider';

/** The methods that reach the provider over the network. */
export type RemoteCalls = Omit<PaymentProvider, 'isWebhookAuthentic'>;

export interface Fault {
  method: keyof RemoteCalls;
  /** `after` lets the call take effect and loses its reply. */
  timing: 'before' | 'after';
  /** How many calls fail. The default is 1. */
  count?: number;
}

export interface FaultControls {
  /** The methods called so far, in order. */
  calledMethods: (keyof RemoteCalls)[];
  injectFault: (fault: Fault) => void;
  clearFaults: () => void;
}

/** Asks `chooseFault` before each call whether it fails, and when. */
export function injectFaults(
  calls: RemoteCalls,
  chooseFault: (method: keyof RemoteCalls) => Fault['timing'] | null,
): RemoteCalls {
  const entries = Object.entries(calls) as [
    keyof RemoteCalls,
    (...parameters: unknown[]) => Promise<unknown>,
  ][];
  return Object.fromEntries(
    entries.map(([method, call]) => [
      method,
      async (...parameters: unknown[]) => {
        const timing = chooseFault(method);
        if (timing === null) {
          return call(...parameters);
        }
        if (timing === 'after') {
          await call(...parameters);
        }
        throw new PaymentProviderError(
          'unavailable',
          `injected fault ${timing} ${method}`,
        );
      },
    ]),
  ) as RemoteCalls;
}

export function addFaultInjection(
  calls: RemoteCalls,
): RemoteCalls & FaultControls {
  const faults = new Map<keyof RemoteCalls, Required<Fault>>();
  const calledMethods: (keyof RemoteCalls)[] = [];

  function takeFault(method: keyof RemoteCalls): Fault['timing'] | null {
    calledMethods.push(method);
    const fault = faults.get(method);
    if (!fault || fault.count === 0) {
      return null;
    }
    fault.count -= 1;
    return fault.timing;
  }

  return {
    ...injectFaults(calls, takeFault),
    calledMethods,
    injectFault: fault => {
      faults.set(fault.method, { count: 1, ...fault });
    },
    clearFaults: () => {
      faults.clear();
    },
  };
}
