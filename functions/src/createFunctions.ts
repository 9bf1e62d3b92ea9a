import {
  type Access,
  type Booking,
  createDocumentConverter,
  FUNCTIONS_REGION,
} from '@corsia/domain';
import {
  type DocumentSnapshot,
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { handleApiRequest } from './core/callables';
import type { Dependencies, ServerContext } from './core/context';
import { createServerContext } from './core/createServerContext';
import type { BookingChange } from './core/feature';
import { redactFailure } from './core/redactFailure';
import {
  bookingListeners,
  endpoints,
  handlers,
  jobs,
  triggers,
} from './features';

const ACCESS_LEVELS: Access[] = ['public', 'customer', 'agent'];
const JOB_TIMEOUT_SECONDS = 300;
const region = FUNCTIONS_REGION;

function readBooking(snapshot: DocumentSnapshot | undefined): Booking | null {
  const fields = snapshot?.data();
  return snapshot && fields
    ? createDocumentConverter<Booking>().fromFirestore({
        id: snapshot.id,
        data: () => fields,
      })
    : null;
}

/** Waits for every listener before it fails, because work that outlives an invocation can be cut off. */
async function runBookingListeners(
  context: ServerContext,
  change: BookingChange,
): Promise<void> {
  const runs = bookingListeners.map(listener => listener(context, change));
  await Promise.allSettled(runs);
  await Promise.all(runs);
}

/**
 * Returns every deployed function by name. `createDependencies` runs on the first invocation,
 * because secrets are not readable while the Firebase CLI loads the module.
 */
export function createFunctions(
  createDependencies: () => Dependencies,
): Record<string, unknown> {
  let sharedContext: ServerContext | undefined;
  const runWithContext = <Result>(
    run: (context: ServerContext) => Promise<Result>,
  ): Promise<Result> =>
    redactFailure(() =>
      run((sharedContext ??= createServerContext(createDependencies()))),
    );
  const functions: Record<string, unknown> = {};

  for (const access of ACCESS_LEVELS) {
    functions[`${access}Api`] = onCall({ region }, request =>
      runWithContext(context =>
        handleApiRequest(access, handlers, context, request),
      ),
    );
  }

  for (const [name, endpoint] of Object.entries(endpoints)) {
    functions[name] = onRequest({ region, cors: true }, (request, response) =>
      runWithContext(context => endpoint(context, request, response)),
    );
  }

  for (const [name, { schedule, run }] of Object.entries(jobs)) {
    functions[name] = onSchedule(
      {
        region,
        schedule,
        timeZone: 'Europe/Rome',
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
      },
      () => runWithContext(run),
    );
  }

  for (const [name, { collection, onCreated }] of Object.entries(triggers)) {
    functions[name] = onDocumentCreated(
      { region, document: `${collection}/{documentId}`, retry: true },
      event =>
        runWithContext(context => onCreated(context, event.params.documentId)),
    );
  }

  functions.onBookingWritten = onDocumentWritten(
    { region, document: 'bookings/{bookingId}', retry: true },
    async event => {
      const previous = readBooking(event.data?.before);
      const current = readBooking(event.data?.after);
      if (current) {
        await runWithContext(context =>
          runBookingListeners(context, { previous, current }),
        );
      }
    },
  );

  return functions;
}
