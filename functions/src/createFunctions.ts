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

/**
 * Returns every deployed function by name. `createDependencies` runs on the first invocation,
 * because secrets are not readable while the Firebase CLI loads the module.
 */
export function createFunctions(
  createDependencies: () => Dependencies,
): Record<string, unknown> {
  let context: ServerContext | undefined;
  const getContext = (): ServerContext =>
    (context ??= createServerContext(createDependencies()));
  const functions: Record<string, unknown> = {};

  for (const access of ACCESS_LEVELS) {
    functions[`${access}Api`] = onCall({ region }, request =>
      handleApiRequest(access, handlers, getContext(), request),
    );
  }

  for (const [name, endpoint] of Object.entries(endpoints)) {
    functions[name] = onRequest({ region, cors: true }, (request, response) =>
      endpoint(getContext(), request, response),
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
      () => run(getContext()),
    );
  }

  for (const [name, { collection, onCreated }] of Object.entries(triggers)) {
    functions[name] = onDocumentCreated(
      { region, document: `${collection}/{documentId}`, retry: true },
      event => onCreated(getContext(), event.params.documentId),
    );
  }

  functions.onBookingWritten = onDocumentWritten(
    { region, document: 'bookings/{bookingId}', retry: true },
    async event => {
      const previous = readBooking(event.data?.before);
      const current = readBooking(event.data?.after);
      if (current) {
        await Promise.all(
          bookingListeners.map(listener =>
            listener(getContext(), { previous, current }),
          ),
        );
      }
    },
  );

  return functions;
}
