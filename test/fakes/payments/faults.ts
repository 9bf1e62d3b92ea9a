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

export function addFaultInjection(
  calls: RemoteCalls,
): RemoteCalls & FaultControls {
  const faults = new Map<keyof RemoteCalls, Required<Fault>>();
  const calledMethods: (keyof RemoteCalls)[] = [];

  async function runCall(
    method: keyof RemoteCalls,
    call: () => Promise<unknown>,
  ): Promise<unknown> {
    calledMethods.push(method);
    const fault = faults.get(method);
    if (!fault || fault.count === 0) {
      return call();
    }
    fault.count -= 1;
    if (fault.timing === 'after') {
      await call();
    }
    throw new PaymentProviderError(
      'unavailable',
      `injected fault ${fault.timing} ${method}`,
    );
  }

  const entries = Object.entries(calls) as [
    keyof RemoteCalls,
    (...parameters: unknown[]) => Promise<unknown>,
  ][];
  const wrappedCalls = Object.fromEntries(
    entries.map(([method, call]) => [
      method,
      (...parameters: unknown[]) => runCall(method, () => call(...parameters)),
    ]),
  ) as RemoteCalls;

  return {
    ...wrappedCalls,
    calledMethods,
    injectFault: fault => {
      faults.set(fault.method, { count: 1, ...fault });
    },
    clearFaults: () => {
      faults.clear();
    },
  };
}
