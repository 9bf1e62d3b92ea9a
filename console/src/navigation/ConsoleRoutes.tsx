import type { ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';

import { BookingPage } from '../modules/bookings/detail/BookingPage';
import { AllBookingsPage } from '../modules/bookings/list/AllBookingsPage';
import { SearchResultsPage } from '../modules/bookings/list/SearchResultsPage';
import { TodayPage } from '../modules/bookings/list/TodayPage';
import { BranchesPage } from '../modules/catalogue/BranchesPage';
import { ExtrasPage } from '../modules/catalogue/ExtrasPage';
import { RewardsPage } from '../modules/catalogue/RewardsPage';
import { UnitsPage } from '../modules/catalogue/UnitsPage';
import { VehiclesPage } from '../modules/catalogue/VehiclesPage';
import { ChatPage } from '../modules/chat/ChatPage';
import { IdentityPage } from '../modules/identity/IdentityPage';
import { IssuedInvoicesPage } from '../modules/invoices/IssuedInvoicesPage';
import { WaitingInvoicesPage } from '../modules/invoices/WaitingInvoicesPage';
import { GroupRequestsPage } from '../modules/requests/GroupRequestsPage';
import { SubscriptionRequestsPage } from '../modules/requests/SubscriptionRequestsPage';
import { Shell } from './Shell';

export function ConsoleRoutes({
  agentEmail,
}: {
  agentEmail: string;
}): ReactElement {
  return (
    <Routes>
      <Route element={<Shell agentEmail={agentEmail} />}>
        <Route path="bookings">
          <Route index element={<Navigate to="today" replace />} />
          <Route path="today" element={<TodayPage />} />
          <Route path="all" element={<AllBookingsPage />} />
          <Route path="search" element={<SearchResultsPage />} />
          <Route path=":bookingId" element={<BookingPage />} />
        </Route>
        <Route path="chat/:userId?" element={<ChatPage />} />
        <Route path="identity/:checkId?" element={<IdentityPage />} />
        <Route path="requests">
          <Route index element={<Navigate to="groups" replace />} />
          <Route path="groups/:requestId?" element={<GroupRequestsPage />} />
          <Route
            path="subscriptions/:requestId?"
            element={<SubscriptionRequestsPage />}
          />
        </Route>
        <Route path="catalogue">
          <Route index element={<Navigate to="branches" replace />} />
          <Route path="branches" element={<BranchesPage />} />
          <Route path="vehicles" element={<VehiclesPage />} />
          <Route path="units/:branchId?" element={<UnitsPage />} />
          <Route path="extras" element={<ExtrasPage />} />
          <Route path="rewards" element={<RewardsPage />} />
        </Route>
        <Route path="invoices">
          <Route index element={<Navigate to="issued" replace />} />
          <Route path="issued" element={<IssuedInvoicesPage />} />
          <Route path="waiting" element={<WaitingInvoicesPage />} />
        </Route>
        <Route path="*" element={<Navigate to="/bookings/today" replace />} />
      </Route>
    </Routes>
  );
}
