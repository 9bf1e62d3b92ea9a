import { accountFeature } from './account';
import { bookingFeature } from './booking';
import { catalogueFeature } from './catalogue';
import { chatFeature } from './chat';
import { clubFeature } from './club';
import { coreFeature } from './core';
import type { HandlerTable } from './core/callables';
import type { Feature } from './core/feature';
import { documentsFeature } from './documents';
import { filesFeature } from './files';
import { identityFeature } from './identity';
import { notificationsFeature } from './notifications';
import { rentalFeature } from './rental';
import { subscriptionFeature } from './subscription';
import { transferFeature } from './transfer';
import { walletFeature } from './wallet';

type RegisteredFeature = Omit<Feature<never>, 'handlers'> & {
  handlers: HandlerTable;
};

const features: RegisteredFeature[] = [
  accountFeature,
  bookingFeature,
  catalogueFeature,
  chatFeature,
  clubFeature,
  coreFeature,
  documentsFeature,
  filesFeature,
  identityFeature,
  notificationsFeature,
  rentalFeature,
  subscriptionFeature,
  transferFeature,
  walletFeature,
];

function mergeFeatures<Value>(
  selectTable: (
    feature: RegisteredFeature,
  ) => Record<string, Value> | undefined,
): Record<string, Value> {
  return Object.fromEntries(
    features.flatMap(feature => Object.entries(selectTable(feature) ?? {})),
  );
}

export const handlers = mergeFeatures(feature => feature.handlers);
export const jobs = mergeFeatures(feature => feature.jobs);
export const endpoints = mergeFeatures(feature => feature.endpoints);
export const triggers = mergeFeatures(feature => feature.triggers);
export const bookingListeners = features.flatMap(
  feature => feature.bookingListeners ?? [],
);
