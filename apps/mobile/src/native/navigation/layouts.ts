import type { ImageRequireSource } from 'react-native';
import type { Layout } from 'react-native-navigation';

import houseIcon from '../../../assets/images/house.png';
import mapIcon from '../../../assets/images/map.png';
import mapPinIcon from '../../../assets/images/map-pin.png';
import searchIcon from '../../../assets/images/search.png';
import starIcon from '../../../assets/images/star.png';
import { SCREEN_TITLES } from '../../app/screenTitles';
import {
  type ScreenName,
  type ScreenPropsByName,
  TAB_NAMES,
  type TabName,
} from '../../platform/Navigation';
import { ONBOARDING_OPTIONS } from './options';

export const TABS_ID = 'Tabs';

const TAB_ICONS: Record<TabName, ImageRequireSource> = {
  Dashboard: houseIcon,
  Stations: mapPinIcon,
  TripFinder: searchIcon,
  Favourites: starIcon,
  Map: mapIcon,
};

export function getStackId(tabName: TabName): string {
  return `${tabName}Stack`;
}

export function createScreenLayout<Name extends ScreenName>(
  name: Name,
  screenProps: ScreenPropsByName[Name],
  { isTabRoot = false } = {},
): Layout {
  return {
    component: {
      name,
      passProps: { screenProps, isTabRoot },
      options: { topBar: { title: { text: SCREEN_TITLES[name] } } },
    },
  };
}

export function createOnboardingLayout(): Layout {
  return {
    component: { name: 'Onboarding', passProps: { screenProps: {} }, options: ONBOARDING_OPTIONS },
  };
}

function createTabLayout(tabName: TabName): Layout {
  return {
    stack: {
      id: getStackId(tabName),
      children: [createScreenLayout(tabName, {}, { isTabRoot: true })],
      options: {
        bottomTab: {
          text: SCREEN_TITLES[tabName],
          icon: TAB_ICONS[tabName],
          testID: `tab-${tabName}`,
        },
      },
    },
  };
}

export function createTabsLayout(): Layout {
  return {
    bottomTabs: {
      id: TABS_ID,
      children: TAB_NAMES.map(createTabLayout),
      // Android does not read this option from the defaults.
      options: { hardwareBackButton: { bottomTabsOnPress: 'first' } },
    },
  };
}
