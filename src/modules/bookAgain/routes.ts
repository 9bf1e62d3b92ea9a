import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import { BookAgainScreen } from './screens/BookAgainScreen';

export interface BookAgainParamList {
  BookAgain: { bookingId: string };
}

export const bookAgainRoutes: ModuleRoutes<BookAgainParamList> = {
  screens: [{ name: 'BookAgain', getComponent: () => BookAgainScreen }],
};
