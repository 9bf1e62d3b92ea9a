import { FIRESTORE_ORIGIN } from '../../../dev/stack/addresses';

export function fulfillCallable(route, json) {
  return route.fulfill({
    json,
    headers: { 'access-control-allow-origin': '*' },
  });
}

/** Passes each call of `operation` to `handleRoute` instead of the server. */
export function interceptOperation(page, operation, handleRoute) {
  return page.route('**/*Api', route =>
    route.request().postDataJSON()?.data.operation === operation
      ? handleRoute(route)
      : route.fallback(),
  );
}

export function fulfillOperation(route, result) {
  return fulfillCallable(route, {
    result: { result, serverTimeMs: Date.now() },
  });
}

export function fulfillRefusal(route, refusal) {
  return fulfillCallable(route, {
    error: { status: 'FAILED_PRECONDITION', details: refusal },
  });
}

export function fulfillUnavailable(route) {
  return fulfillCallable(route, { error: { status: 'UNAVAILABLE' } });
}

/** Leaves every Firestore request of `page` unanswered. */
export function stallListeners(page) {
  return page.route(`${FIRESTORE_ORIGIN}/**`, () => undefined);
}
