import { TabNavigator } from './TabNavigator.js';
import { ApplyScreen } from '../screens/account/ApplyScreen.js';
import { CreditsScreen } from '../screens/account/CreditsScreen.js';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen.js';
import { EditProfileScreen } from '../screens/account/EditProfileScreen.js';
import { ProfileSetupScreen } from '../screens/account/ProfileSetupScreen.js';
import { SettingsScreen } from '../screens/account/SettingsScreen.js';
import { TermsScreen } from '../screens/account/TermsScreen.js';
import { UserProfileScreen } from '../screens/account/UserProfileScreen.js';
import { AccountInactiveScreen } from '../screens/auth/AccountInactiveScreen.js';
import { SessionLoadingScreen } from '../screens/auth/SessionLoadingScreen.js';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen.js';
import { SignInScreen } from '../screens/auth/SignInScreen.js';
import { AgendaScreen } from '../screens/bookings/AgendaScreen.js';
import { BookingScreen } from '../screens/bookings/BookingScreen.js';
import { BookScreen } from '../screens/bookings/BookScreen.js';
import { CalendarFormScreen } from '../screens/bookings/CalendarFormScreen.js';
import { OwnCalendarsScreen } from '../screens/bookings/OwnCalendarsScreen.js';
import { ChatRequestsScreen } from '../screens/chat/ChatRequestsScreen.js';
import { ChatScreen } from '../screens/chat/ChatScreen.js';
import { CourierJobsScreen } from '../screens/deliveries/CourierJobsScreen.js';
import { DeliveryHistoryScreen } from '../screens/deliveries/DeliveryHistoryScreen.js';
import { HandoverScreen } from '../screens/deliveries/HandoverScreen.js';
import { AdFormScreen } from '../screens/displays/AdFormScreen.js';
import { DisplayScreen } from '../screens/displays/DisplayScreen.js';
import { ManageDisplayScreen } from '../screens/displays/ManageDisplayScreen.js';
import { OperatedPlacesScreen } from '../screens/displays/OperatedPlacesScreen.js';
import { OperatorConsoleScreen } from '../screens/displays/OperatorConsoleScreen.js';
import { PairDisplayScreen } from '../screens/displays/PairDisplayScreen.js';
import { AttendeesScreen } from '../screens/events/AttendeesScreen.js';
import { DoorScreen } from '../screens/events/DoorScreen.js';
import { EventFormScreen } from '../screens/events/EventFormScreen.js';
import { EventScreen } from '../screens/events/EventScreen.js';
import { ManageEventScreen } from '../screens/events/ManageEventScreen.js';
import { OwnEventsScreen } from '../screens/events/OwnEventsScreen.js';
import { RegionEventsScreen } from '../screens/events/RegionEventsScreen.js';
import { TicketsScreen } from '../screens/events/TicketsScreen.js';
import { CreateGroupScreen } from '../screens/groups/CreateGroupScreen.js';
import { EditGroupScreen } from '../screens/groups/EditGroupScreen.js';
import { GroupScreen } from '../screens/groups/GroupScreen.js';
import { CartScreen } from '../screens/market/CartScreen.js';
import { OrderScreen } from '../screens/market/OrderScreen.js';
import { ProductFormScreen } from '../screens/market/ProductFormScreen.js';
import { ProductScreen } from '../screens/market/ProductScreen.js';
import { SellerOrdersScreen } from '../screens/market/SellerOrdersScreen.js';
import { GameScreen } from '../screens/matching/GameScreen.js';
import { ApplicationsScreen } from '../screens/moderation/ApplicationsScreen.js';
import { BlockedUsersScreen } from '../screens/moderation/BlockedUsersScreen.js';
import { PostReviewScreen } from '../screens/moderation/PostReviewScreen.js';
import { ReportsScreen } from '../screens/moderation/ReportsScreen.js';
import { SuspendedUsersScreen } from '../screens/moderation/SuspendedUsersScreen.js';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen.js';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen.js';
import { CreatePlaceScreen } from '../screens/places/CreatePlaceScreen.js';
import { EditPlaceScreen } from '../screens/places/EditPlaceScreen.js';
import { PlaceScreen } from '../screens/places/PlaceScreen.js';
import { SearchScreen } from '../screens/places/SearchScreen.js';
import { ChestScreen } from '../screens/sweepstakes/ChestScreen.js';
import { CreateChestScreen } from '../screens/sweepstakes/CreateChestScreen.js';
import { GlobalSweepstakesScreen } from '../screens/sweepstakes/GlobalSweepstakesScreen.js';
import { RedeemPrizeScreen } from '../screens/sweepstakes/RedeemPrizeScreen.js';
import { SweepstakeFormScreen } from '../screens/sweepstakes/SweepstakeFormScreen.js';
import { SweepstakeScreen } from '../screens/sweepstakes/SweepstakeScreen.js';
import { SweepstakesScreen } from '../screens/sweepstakes/SweepstakesScreen.js';
import { CreatePostScreen } from '../screens/timeline/CreatePostScreen.js';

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

  PhotoViewer: { component: PhotoViewerScreen, options: { animation: 'fade' } },
  CreatePost: { component: CreatePostScreen, options: MODAL_OPTIONS },
  Group: { component: GroupScreen },
  CreateGroup: { component: CreateGroupScreen, options: MODAL_OPTIONS },
  EditGroup: { component: EditGroupScreen, options: MODAL_OPTIONS },
  Chat: { component: ChatScreen },
  ChatRequests: { component: ChatRequestsScreen },
  Notifications: { component: NotificationsScreen },
  BlockedUsers: { component: BlockedUsersScreen },
  PostReview: { component: PostReviewScreen },
  Reports: { component: ReportsScreen },

  Game: { component: GameScreen },

  Product: { component: ProductScreen },
  ProductForm: { component: ProductFormScreen, options: MODAL_OPTIONS },
  Cart: { component: CartScreen },
  Order: { component: OrderScreen },
  SellerOrders: { component: SellerOrdersScreen },
  CourierJobs: { component: CourierJobsScreen },
  DeliveryHistory: { component: DeliveryHistoryScreen },
  Handover: { component: HandoverScreen, options: MODAL_OPTIONS },
  Apply: { component: ApplyScreen, options: MODAL_OPTIONS },
  Applications: { component: ApplicationsScreen },

  Book: { component: BookScreen },
  Booking: { component: BookingScreen },
  Agenda: { component: AgendaScreen },
  OwnCalendars: { component: OwnCalendarsScreen },
  CalendarForm: { component: CalendarFormScreen, options: MODAL_OPTIONS },

  Event: { component: EventScreen },
  RegionEvents: { component: RegionEventsScreen },
  Tickets: { component: TicketsScreen },
  OwnEvents: { component: OwnEventsScreen },
  ManageEvent: { component: ManageEventScreen },
  EventForm: { component: EventFormScreen, options: MODAL_OPTIONS },
  Attendees: { component: AttendeesScreen },
  Door: { component: DoorScreen, options: MODAL_OPTIONS },

  OperatedPlaces: { component: OperatedPlacesScreen },
  OperatorConsole: { component: OperatorConsoleScreen },
  PairDisplay: { component: PairDisplayScreen, options: MODAL_OPTIONS },
  ManageDisplay: { component: ManageDisplayScreen },
  AdForm: { component: AdFormScreen, options: MODAL_OPTIONS },

  Chest: { component: ChestScreen, options: MODAL_OPTIONS },
  CreateChest: { component: CreateChestScreen, options: MODAL_OPTIONS },
  Sweepstakes: { component: SweepstakesScreen },
  GlobalSweepstakes: { component: GlobalSweepstakesScreen },
  Sweepstake: { component: SweepstakeScreen },
  SweepstakeForm: { component: SweepstakeFormScreen, options: MODAL_OPTIONS },
  RedeemPrize: { component: RedeemPrizeScreen, options: MODAL_OPTIONS },

  DeleteAccount: { component: DeleteAccountScreen },
  Credits: { component: CreditsScreen },

  SuspendedUsers: { component: SuspendedUsersScreen },
};

/** The stack's routes for each session status. The first of each is its initial route. */
export const ROUTES_BY_SESSION_STATUS = {
  signedOut: { SignIn: { component: SignInScreen }, SignInCode: { component: SignInCodeScreen } },
  loading: { SessionLoading: { component: SessionLoadingScreen } },
  profileMissing: { ProfileSetup: { component: ProfileSetupScreen }, Terms: MEMBER_ROUTES.Terms },
  inactive: {
    AccountInactive: { component: AccountInactiveScreen },
    DeleteAccount: MEMBER_ROUTES.DeleteAccount,
  },
  display: {
    Display: {
      component: DisplayScreen,
      options: { navigationBarHidden: true, autoHideHomeIndicator: true },
    },
  },
  member: MEMBER_ROUTES,
};
