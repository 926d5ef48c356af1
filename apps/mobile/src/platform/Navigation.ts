import type {
  AlternativesQuery,
  BoardKind,
  JourneyReference,
  JourneysQuery,
  Station,
  VehiclePosition,
} from '@departure-tracker/domain';

/** A search as the rider entered it. Without `date` and `time` it starts now. */
export type TripSearch = Omit<JourneysQuery, 'cursor'>;

type NoProps = Record<string, never>;

export interface ScreenPropsByName {
  Onboarding: NoProps;
  Dashboard: NoProps;
  HubBoard: NoProps;
  Stations: NoProps;
  StationBoard: { stationId: string; initialKind?: BoardKind };
  StationSearch: { title: string; onSelect: (station: Station) => void };
  TripFinder: { initialSearch?: TripSearch };
  Alternatives: { search: AlternativesQuery };
  TripDetail: { journeyReference: JourneyReference };
  /** `favouriteId` edits a favourite, `journeyReference` creates one, and both replace its trip. */
  FavouriteSetup: { journeyReference?: JourneyReference; favouriteId?: string };
  Favourites: NoProps;
  History: NoProps;
  Map: { focusedVehicle?: VehiclePosition };
  Settings: NoProps;
}

export type ScreenName = keyof ScreenPropsByName;

export const TAB_NAMES = ['Dashboard', 'Stations', 'TripFinder', 'Favourites', 'Map'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export interface TopBarButton {
  icon: 'settings' | 'star' | 'star-filled' | 'history';
  accessibilityLabel: string;
  onPress: () => void;
}

type PushScreen = <Name extends ScreenName>(name: Name, props: ScreenPropsByName[Name]) => void;

/** Navigation from one screen. Its identity is stable for the life of that screen. */
export interface ScreenNavigator {
  pushScreen: PushScreen;
  popScreen: () => void;
  /** Pops this screen's stack to its root, and shows the root screen of `tabName`. */
  resetToTab: (tabName: TabName) => void;
  setTitle: (title: string) => void;
  setTopBarButton: (button: TopBarButton | undefined) => void;
}

/** Navigation from outside any screen. */
export interface RootNavigator {
  showOnboarding: () => Promise<void>;
  showTabs: () => Promise<void>;
  /** Pushes onto the stack of the selected tab. Call it after `showTabs` has resolved. */
  pushScreen: PushScreen;
}
