import { ApiError } from '@corsia/domain';

/** Any `subscribeTo…` method delivers what `publish` gave it; any other method is a `jest.fn`. */
function createFakeService(createSubscription, methods = {}) {
  return new Proxy(methods, {
    get: (target, name) =>
      (target[name] ??= String(name).startsWith('subscribeTo')
        ? jest.fn(() => createSubscription(name))
        : jest.fn(async () => undefined)),
  });
}

/**
 * `snapshots` holds the first data of each subscription by method name, such as
 * `{ subscribeToBranches: [branch] }`; one that is absent stays loading.
 * `operations` holds a handler for each server operation that the test expects.
 */
export function createFakeServices({
  userId = null,
  snapshots = {},
  operations = {},
} = {}) {
  const latestSnapshots = { ...snapshots };
  const observers = new Set();
  const userIdListeners = new Set();
  let currentUserId = userId;

  const createSubscription = name => observer => {
    const entry = { name, observer };
    observers.add(entry);
    if (name in latestSnapshots) {
      observer.onData(latestSnapshots[name]);
    }
    return () => observers.delete(entry);
  };

  function listObservers(name) {
    return [...observers]
      .filter(entry => entry.name === name)
      .map(entry => entry.observer);
  }

  function setUserId(nextUserId) {
    currentUserId = nextUserId;
    userIdListeners.forEach(listener => listener(nextUserId));
  }

  const topics = [
    'account',
    'bookings',
    'catalogue',
    'chat',
    'club',
    'documents',
    'files',
    'listeners',
    'subscription',
    'transfer',
    'wallet',
  ];

  return {
    ...Object.fromEntries(
      topics.map(topic => [topic, createFakeService(createSubscription)]),
    ),
    api: {
      callOperation: jest.fn(async (operation, input) => {
        if (!operations[operation]) {
          throw new ApiError(
            'server_unreachable',
            `the test has no handler for ${operation}`,
          );
        }
        return operations[operation](input);
      }),
      resolveUrl: pathOrUrl => pathOrUrl,
    },
    auth: createFakeService(createSubscription, {
      subscribeToUserId: listener => {
        userIdListeners.add(listener);
        listener(currentUserId);
        return () => userIdListeners.delete(listener);
      },
      signOut: jest.fn(async () => setUserId(null)),
    }),

    setUserId,
    publish: (name, data) => {
      latestSnapshots[name] = data;
      listObservers(name).forEach(observer => observer.onData(data));
    },
    failSubscription: (name, error) =>
      listObservers(name).forEach(observer => observer.onError(error)),
  };
}
