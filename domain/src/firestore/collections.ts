import type { AccountCollections } from '../account';
import type { BookingCollections } from '../booking';
import type { CatalogueCollections } from '../catalogue';
import type { ChatCollections } from '../chat';
import type { ClubCollections } from '../club';
import type { DocumentsCollections } from '../documents';
import type { FilesCollections } from '../files';
import type { IdentityCollections } from '../identity';
import type { SubscriptionCollections } from '../subscription';
import type { TransferCollections } from '../transfer';
import type { WalletCollections } from '../wallet';
import { decodeInstants, encodeInstants } from './instants';

/** The record of one `agentApi` call that was not refused. */
export interface AgentAction {
  id: string;
  agentId: string;
  operation: string;
  /** The fields of the input that name a document, such as `bookingId`. */
  targetIds: Record<string, string>;
  createdAt: number;
}

export interface RateLimitCounter {
  id: string;
  requestCount: number;
  expiresAt: number;
}

/** The document type of every Firestore collection. */
export interface Collections
  extends
    AccountCollections,
    BookingCollections,
    CatalogueCollections,
    ChatCollections,
    ClubCollections,
    DocumentsCollections,
    FilesCollections,
    IdentityCollections,
    SubscriptionCollections,
    TransferCollections,
    WalletCollections {
  agentActions: AgentAction;
  rateLimits: RateLimitCounter;
}

export type CollectionName = keyof Collections;

export interface DocumentConverter<Model> {
  toFirestore: (model: object) => Record<string, unknown>;
  fromFirestore: (snapshot: { id: string; data: () => object }) => Model;
}

/** A converter for either Firestore SDK. `id` is the document's id, and is not stored as a field. */
export function createDocumentConverter<Model>(): DocumentConverter<Model> {
  return {
    toFirestore: model => {
      const { id, ...fields } = encodeInstants(model);
      return fields;
    },
    fromFirestore: snapshot =>
      ({ ...decodeInstants(snapshot.data()), id: snapshot.id }) as Model,
  };
}
