import type { ScreenName } from '../platform/Navigation';

/** The initial title of each screen, and the label of each tab. A blank one is set by its screen. */
export const SCREEN_TITLES: Record<ScreenName, string> = {
  Onboarding: 'Welcome',
  Dashboard: 'Dashboard',
  HubBoard: '',
  Stations: 'Stations',
  StationBoard: '',
  StationSearch: '',
  TripFinder: 'Trip Finder',
  Alternatives: 'Alternatives',
  TripDetail: 'Trip',
  FavouriteSetup: 'Favourite Setup',
  Favourites: 'Favourites',
  History: 'History',
  Map: 'Map',
  Settings: 'Settings',
};
