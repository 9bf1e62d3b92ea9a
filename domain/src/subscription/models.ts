import type { VehicleCategory } from '../catalogue';

export interface SubscriptionRequest {
  id: string;
  userId: string;
  months: number;
  kmPerYear: number;
  category: VehicleCategory;
  /** `YYYY-MM`. */
  startMonth: string;
  monthlyFeeCents: number;
  status: 'requested' | 'quoted' | 'accepted' | 'declined';
  createdAt: number;
}

export interface SubscriptionCollections {
  subscriptionRequests: SubscriptionRequest;
}
