import { type AccountService, createAccountService } from './account.service';
import { type ApiService, createApiService } from './api.service';
import { type AuthService, createAuthService } from './auth.service';
import {
  type BookingsService,
  createBookingsService,
} from './bookings.service';
import {
  type CatalogueService,
  createCatalogueService,
} from './catalogue.service';
import { type ChatService, createChatService } from './chat.service';
import { type ClubService, createClubService } from './club.service';
import {
  createDocumentsService,
  type DocumentsService,
} from './documents.service';
import { createFilesService, type FilesService } from './files.service';
import type { FirebaseConnection } from './firebaseConnection';
import {
  createListenersService,
  type ListenersService,
} from './listeners.service';
import type { ServerClock } from './serverClock';
import {
  createSubscriptionService,
  type SubscriptionService,
} from './subscription.service';
import {
  createTransferService,
  type TransferService,
} from './transfer.service';
import { createWalletService, type WalletService } from './wallet.service';

export interface Services {
  account: AccountService;
  api: ApiService;
  auth: AuthService;
  bookings: BookingsService;
  catalogue: CatalogueService;
  chat: ChatService;
  club: ClubService;
  documents: DocumentsService;
  files: FilesService;
  listeners: ListenersService;
  subscription: SubscriptionService;
  transfer: TransferService;
  wallet: WalletService;
}

export function createServices(
  connection: FirebaseConnection,
  serverClock: ServerClock,
): Services {
  return {
    account: createAccountService(connection),
    api: createApiService(connection, serverClock),
    auth: createAuthService(connection),
    bookings: createBookingsService(connection),
    catalogue: createCatalogueService(connection),
    chat: createChatService(connection),
    club: createClubService(connection),
    documents: createDocumentsService(connection),
    files: createFilesService(connection),
    listeners: createListenersService(connection),
    subscription: createSubscriptionService(connection),
    transfer: createTransferService(connection),
    wallet: createWalletService(connection),
  };
}
