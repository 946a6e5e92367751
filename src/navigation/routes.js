import { TabNavigator } from './TabNavigator.js';
import { EditProfileScreen } from '../screens/account/EditProfileScreen.js';
import { ProfileSetupScreen } from '../screens/account/ProfileSetupScreen.js';
import { SettingsScreen } from '../screens/account/SettingsScreen.js';
import { TermsScreen } from '../screens/account/TermsScreen.js';
import { UserProfileScreen } from '../screens/account/UserProfileScreen.js';
import { AccountInactiveScreen } from '../screens/auth/AccountInactiveScreen.js';
import { SessionLoadingScreen } from '../screens/auth/SessionLoadingScreen.js';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen.js';
import { SignInScreen } from '../screens/auth/SignInScreen.js';
import { CreatePlaceScreen } from '../screens/places/CreatePlaceScreen.js';
import { EditPlaceScreen } from '../screens/places/EditPlaceScreen.js';
import { PlaceScreen } from '../screens/places/PlaceScreen.js';
import { SearchScreen } from '../screens/places/SearchScreen.js';

// Not a native modal: on iOS that would cover the sheets, toasts and offline banner.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' };

const MEMBER_ROUTES = {
  Tabs: { component: TabNavigator },

  EditProfile: { component: EditProfileScreen, options: MODAL_OPTIONS },
  Settings: { component: SettingsScreen },
  Terms: { component: TermsScreen },
  UserProfile: { component: UserProfileScreen },

  CreatePlace: { component: CreatePlaceScreen, options: MODAL_OPTIONS },
  EditPlace: { component: EditPlaceScreen, options: MODAL_OPTIONS },
  Place: { component: PlaceScreen },
  Search: { component: SearchScreen, options: { animation: 'fade' } },
};

/** The stack's routes for each session status. The first of each is its initial route. */
export const ROUTES_BY_SESSION_STATUS = {
  signedOut: { SignIn: { component: SignInScreen }, SignInCode: { component: SignInCodeScreen } },
  loading: { SessionLoading: { component: SessionLoadingScreen } },
  profileMissing: { ProfileSetup: { component: ProfileSetupScreen }, Terms: MEMBER_ROUTES.Terms },
  inactive: { AccountInactive: { component: AccountInactiveScreen } },
  member: MEMBER_ROUTES,
};
