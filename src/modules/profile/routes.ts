import type { ModuleRoutes } from '@/navigation/moduleRoutes';

import type { LegalDocumentName } from './legal/legalDocument';
import { AccountScreen } from './screens/AccountScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EmailChangeScreen } from './screens/EmailChangeScreen';
import { LegalScreen } from './screens/LegalScreen';
import { PasswordScreen } from './screens/PasswordScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export interface ProfileParamList {
  Account: undefined;
  DeleteAccount: undefined;
  EmailChange: undefined;
  Legal: { document: LegalDocumentName };
  Password: undefined;
}

export const profileRoutes: ModuleRoutes<ProfileParamList> = {
  tab: {
    name: 'Profile',
    getComponent: () => ProfileScreen,
    icon: 'person-outline',
    activeIcon: 'person',
  },
  screens: [
    { name: 'Account', getComponent: () => AccountScreen },
    { name: 'DeleteAccount', getComponent: () => DeleteAccountScreen },
    { name: 'EmailChange', getComponent: () => EmailChangeScreen },
    { name: 'Legal', getComponent: () => LegalScreen },
    { name: 'Password', getComponent: () => PasswordScreen },
  ],
};
