import type {
  Coordinates,
  GroupRequestReason,
  TransferSearch,
} from '@corsia/domain';

import type { ModuleRoutes } from '@/navigation/moduleRoutes';
import type { AddressField } from '@/store/transferForm.slice';

import { AddressPinScreen } from './screens/AddressPinScreen';
import { AddressSearchScreen } from './screens/AddressSearchScreen';
import { GroupRequestScreen } from './screens/GroupRequestScreen';
import { LiveRideScreen } from './screens/LiveRideScreen';
import { QuoteResultScreen } from './screens/QuoteResultScreen';
import { TransferTimeChangeScreen } from './screens/TransferTimeChangeScreen';

export interface TransferParamList {
  AddressSearch: { field: AddressField };
  AddressPin: { field: AddressField; point?: Coordinates; street?: string };
  QuoteResult: { quoteId: string };
  GroupRequest: { search: TransferSearch; reason: GroupRequestReason };
  TransferTimeChange: { bookingId: string };
  LiveRide: { bookingId: string };
}

export const transferRoutes: ModuleRoutes<TransferParamList> = {
  screens: [
    { name: 'AddressSearch', getComponent: () => AddressSearchScreen },
    { name: 'AddressPin', getComponent: () => AddressPinScreen },
    { name: 'QuoteResult', getComponent: () => QuoteResultScreen },
    { name: 'GroupRequest', getComponent: () => GroupRequestScreen },
    {
      name: 'TransferTimeChange',
      getComponent: () => TransferTimeChangeScreen,
    },
    { name: 'LiveRide', getComponent: () => LiveRideScreen },
  ],
};
