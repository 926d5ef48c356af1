import { SCREEN_TITLES } from '@departure-tracker/mobile/src/app/screenTitles';
import { Box } from '@departure-tracker/mobile/src/components/base/Box';
import { Row } from '@departure-tracker/mobile/src/components/base/Row';
import { Text } from '@departure-tracker/mobile/src/components/base/Text';
import { Touchable } from '@departure-tracker/mobile/src/components/base/Touchable';
import { TAB_NAMES, type TabName } from '@departure-tracker/mobile/src/platform/Navigation';
import { useTheme } from '@departure-tracker/mobile/src/theme/useTheme';
import type { ReactNode } from 'react';

import { PreviewIcon } from './PreviewIcon';
import type { Route } from './PreviewNavigation';

const TAB_ICONS: Record<TabName, string> = {
  Dashboard: 'house',
  Stations: 'map-pin',
  TripFinder: 'search',
  Favourites: 'star',
  Map: 'map',
};

function BarButton({
  button,
}: {
  button?: { icon: string; accessibilityLabel: string; onPress: () => void };
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Box width={48}>
      {button && (
        <Touchable
          aria-label={button.accessibilityLabel}
          alignItems="center"
          onPress={button.onPress}
        >
          <PreviewIcon name={button.icon} size={24} colour={colors.accent} />
        </Touchable>
      )}
    </Box>
  );
}

export function TopBar({ route, canGoBack }: { route: Route; canGoBack: boolean }): ReactNode {
  const backButton = {
    icon: 'chevron-left',
    accessibilityLabel: 'Back',
    onPress: route.navigator.popScreen,
  };
  return (
    <Row height={56} paddingHorizontal="xs">
      <BarButton button={canGoBack ? backButton : undefined} />
      <Text variant="heading" role="heading" flex={1} textAlign="center" numberOfLines={1}>
        {route.title}
      </Text>
      <BarButton button={route.button} />
    </Row>
  );
}

export function TabBar({
  selectedTab,
  onSelect,
}: {
  selectedTab: TabName;
  onSelect: (tabName: TabName) => void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Row role="tablist" height={58} borderTopWidth={1} borderColor="border">
      {TAB_NAMES.map((tabName) => {
        const colour = tabName === selectedTab ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={tabName}
            role="tab"
            aria-selected={tabName === selectedTab}
            flex={1}
            alignItems="center"
            gap="xxs"
            onPress={() => onSelect(tabName)}
          >
            <PreviewIcon name={TAB_ICONS[tabName]} size={24} colour={colors[colour]} />
            <Text fontSize={11} color={colour}>
              {SCREEN_TITLES[tabName]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
