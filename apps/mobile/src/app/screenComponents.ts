import type { ComponentType } from 'react';

import type { ScreenName, ScreenPropsByName } from '../platform/Navigation';
import { AlternativesScreen } from '../screens/alternatives/AlternativesScreen';
import { HubBoardScreen } from '../screens/board/HubBoardScreen';
import { StationBoardScreen } from '../screens/board/StationBoardScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { FavouriteSetupScreen } from '../screens/favourite-setup/FavouriteSetupScreen';
import { FavouritesScreen } from '../screens/favourites/FavouritesScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StationSearchScreen } from '../screens/stations/StationSearchScreen';
import { StationsScreen } from '../screens/stations/StationsScreen';
import { TripDetailScreen } from '../screens/trip-detail/TripDetailScreen';
import { TripFinderScreen } from '../screens/trip-finder/TripFinderScreen';
import { withNetwork } from './withNetwork';

export const SCREEN_COMPONENTS: { [Name in ScreenName]: ComponentType<ScreenPropsByName[Name]> } = {
  // These must work before the server has ever answered.
  Onboarding: OnboardingScreen,
  Dashboard: DashboardScreen,
  Settings: SettingsScreen,

  HubBoard: withNetwork(HubBoardScreen),
  Stations: withNetwork(StationsScreen),
  StationBoard: withNetwork(StationBoardScreen),
  StationSearch: withNetwork(StationSearchScreen),
  TripFinder: withNetwork(TripFinderScreen),
  Alternatives: withNetwork(AlternativesScreen),
  TripDetail: withNetwork(TripDetailScreen),
  FavouriteSetup: withNetwork(FavouriteSetupScreen),
  Favourites: withNetwork(FavouritesScreen),
  History: withNetwork(HistoryScreen),
  Map: withNetwork(MapScreen),
};
