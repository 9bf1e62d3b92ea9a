import type { CustomerContact } from '../account';
import type { SubscriptionTerms } from './terms';

export const SUBSCRIPTION_REQUEST_STATUSES = [
  'requested',
  'quoted',
  'accepted',
  'declined',
] as const;
export type SubscriptionRequestStatus =
  (typeof SUBSCRIPTION_REQUEST_STATUSES)[number];

export interface SubscriptionRequest extends SubscriptionTerms {
  id: string;
  userId: string;
  customer: CustomerContact;
  /** Indicative while the status is `requested`, and the agent's latest quote afterwards. */
  monthlyFeeCents: number;
  /** How many quotes the agents have sent. Each has its own chat card. */
  quoteCount: number;
  status: SubscriptionRequestStatus;
  createdAt: number;
}

export interface SubscriptionCollections {
  subscriptionRequests: SubscriptionRequest;
}
