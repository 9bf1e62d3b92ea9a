import type { Agent, Clock, User } from '@corsia/domain';
import type { Auth } from 'firebase-admin/auth';

import type { FlightProvider } from '../providers/flightProvider';
import type { IdentityService } from '../providers/identityService';
import type { Mailer } from '../providers/mailer';
import type { PaymentProvider } from '../providers/paymentProvider';
import type { Database } from './database';
import type { Settings } from './settings';

/** What an entry point passes in. */
export interface Dependencies {
  clock: Clock;
  flightProvider: FlightProvider;
  identityService: IdentityService;
  mailer: Mailer;
  paymentProvider: PaymentProvider;
  settings: Settings;
}

export interface ServerContext extends Dependencies {
  auth: Auth;
  database: Database;
}

export interface PublicContext extends ServerContext {
  clientAddress: string;
  /** Set when the caller happens to be signed in. */
  userId: string | null;
}

export interface CustomerContext extends ServerContext {
  clientAddress: string;
  /** Read before the handler runs. A transaction that depends on it must read it again. */
  user: User;
}

export interface AgentContext extends ServerContext {
  agent: Agent;
}
