import type { transferOperations } from '@corsia/domain';

import type { Feature } from '../core/feature';
import { changeTransferTime } from './changeTransferTime';
import { describeLocation } from './describeLocation';
import { lookUpFlight } from './flights/lookUpFlight';
import { pollFlights } from './flights/pollFlights';
import { recordFlightStatus } from './flights/recordFlightStatus';
import { answerGroupRequest } from './groupRequests/answerGroupRequest';
import { closeGroupRequest } from './groupRequests/closeGroupRequest';
import { markGroupRequestBooked } from './groupRequests/markGroupRequestBooked';
import { submitGroupRequest } from './groupRequests/submitGroupRequest';
import { notifyTransferChanges } from './notifyTransferChanges';
import { createQuote } from './quotes/createQuote';
import { deleteUnusedQuotes } from './quotes/deleteUnusedQuotes';
import { getQuote } from './quotes/getQuote';
import { assignDriver } from './rides/assignDriver';
import { deleteFinishedRide } from './rides/deleteFinishedRide';
import { receiveDriverPosition } from './rides/receiveDriverPosition';
import { getDriverAccess } from './rides/getDriverAccess';
import { searchAddresses } from './searchAddresses';

export const transferFeature: Feature<typeof transferOperations> = {
  handlers: {
    answerGroupRequest,
    assignDriver,
    changeTransferTime,
    closeGroupRequest,
    createQuote,
    describeLocation,
    getDriverAccess,
    getQuote,
    lookUpFlight,
    recordFlightStatus,
    searchAddresses,
    submitGroupRequest,
  },
  jobs: {
    deleteUnusedQuotes: {
      schedule: 'every day 04:00',
      run: deleteUnusedQuotes,
    },
    pollFlights: { schedule: 'every 5 minutes', run: pollFlights },
  },
  endpoints: { driverPosition: receiveDriverPosition },
  bookingListeners: [
    deleteFinishedRide,
    markGroupRequestBooked,
    notifyTransferChanges,
  ],
};
