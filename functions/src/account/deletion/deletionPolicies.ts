import type { CollectionName } from '@corsia/domain';

export type DeletionPolicy =
  /** The collection holds nothing about a customer, or only hashes that expire within the hour. */
  | { action: 'none' }
  /** The document whose id is the customer's id is deleted. */
  | { action: 'delete_by_id' }
  /** The documents that name the customer in one of `ownerFields` are deleted. */
  | { action: 'delete'; ownerFields: string[] }
  /** `eraseTripRecords` keeps the legal records among the customer's documents, until their retention ends. */
  | { action: 'retain_records' };

const NONE: DeletionPolicy = { action: 'none' };
const DELETE_BY_ID: DeletionPolicy = { action: 'delete_by_id' };
const DELETE_OWNED: DeletionPolicy = {
  action: 'delete',
  ownerFields: ['userId'],
};
const RETAIN_RECORDS: DeletionPolicy = { action: 'retain_records' };

/** What deleting an account does to each collection. A new collection does not compile until it is here. */
export const DELETION_POLICIES: Record<CollectionName, DeletionPolicy> = {
  accountDeletions: NONE,
  agentActions: { action: 'delete', ownerFields: ['targetIds.userId'] },
  agents: DELETE_BY_ID,
  bookingReferences: NONE,
  bookings: RETAIN_RECORDS,
  branches: NONE,
  chatThreads: DELETE_BY_ID,
  contracts: RETAIN_RECORDS,
  emailCodes: NONE,
  extras: NONE,
  files: RETAIN_RECORDS,
  flights: NONE,
  groupRequests: DELETE_OWNED,
  identityChecks: DELETE_OWNED,
  inventory: NONE,
  invoiceCounters: NONE,
  invoices: RETAIN_RECORDS,
  messages: DELETE_OWNED,
  pointsEntries: DELETE_OWNED,
  quotes: DELETE_OWNED,
  rateLimits: NONE,
  referrals: { action: 'delete', ownerFields: ['inviteeId', 'inviterId'] },
  rewards: NONE,
  rides: DELETE_OWNED,
  savedCards: DELETE_OWNED,
  subscriptionRequests: DELETE_OWNED,
  users: DELETE_BY_ID,
  vehicles: NONE,
  vouchers: DELETE_OWNED,
};

export function listDeletionPolicies(): [CollectionName, DeletionPolicy][] {
  return Object.entries(DELETION_POLICIES) as [
    CollectionName,
    DeletionPolicy,
  ][];
}
