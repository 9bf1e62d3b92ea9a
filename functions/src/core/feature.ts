import type { Booking, Operation, ResultOf } from '@corsia/domain';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { z } from 'zod';

import type {
  AgentContext,
  CustomerContext,
  PublicContext,
  ServerContext,
} from './context';

interface ContextByAccess {
  public: PublicContext;
  customer: CustomerContext;
  agent: AgentContext;
}

/** One handler for each operation of `Table`, with the context of that operation's access level. */
export type Handlers<Table extends Record<string, Operation>> = {
  [Name in keyof Table]: (
    context: ContextByAccess[Table[Name]['access']],
    input: z.output<Table[Name]['inputSchema']>,
  ) => Promise<ResultOf<Table[Name]>>;
};

export interface Job {
  /** In Cloud Scheduler's syntax, read in Italy time. */
  schedule: string;
  run: (context: ServerContext) => Promise<void>;
}

export type HttpEndpoint = (
  context: ServerContext,
  request: Request,
  response: Response,
) => Promise<void>;

export interface BookingChange {
  previous: Booking | null;
  current: Booking;
}

/** Delivered at least once and in no fixed order, so a listener must be idempotent. */
export type BookingListener = (
  context: ServerContext,
  change: BookingChange,
) => Promise<void>;

/** Delivered at least once, with the id of the new document. */
export type CreationListener = (
  context: ServerContext,
  documentId: string,
) => Promise<void>;

/** What a feature adds to the server. The keys of `jobs`, `endpoints` and `triggers` become function names. */
export interface Feature<Table extends Record<string, Operation>> {
  handlers: Handlers<Table>;
  jobs?: Record<string, Job>;
  endpoints?: Record<string, HttpEndpoint>;
  triggers?: Record<
    string,
    { collection: string; onCreated: CreationListener }
  >;
  bookingListeners?: BookingListener[];
}
