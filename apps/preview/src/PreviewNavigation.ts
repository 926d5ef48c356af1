import { SCREEN_TITLES } from '@departure-tracker/mobile/src/app/screenTitles';
import {
  type RootNavigator,
  type ScreenName,
  type ScreenNavigator,
  type ScreenPropsByName,
  TAB_NAMES,
  type TabName,
  type TopBarButton,
} from '@departure-tracker/mobile/src/platform/Navigation';

type StackName = TabName | 'Onboarding';

export interface Route {
  id: number;
  stackName: StackName;
  name: ScreenName;
  props: ScreenPropsByName[ScreenName];
  navigator: ScreenNavigator;
  title: string;
  button?: TopBarButton;
}

interface NavigationState {
  /** The routes of every stack, oldest first. */
  routes: Route[];
  stackName: StackName;
}

/** Tabs and stacks as plain state, in place of the native navigator. */
export class PreviewNavigation {
  private state: NavigationState = { routes: [], stackName: 'Onboarding' };
  private readonly listeners = new Set<() => void>();
  private routeCount = 0;

  readonly rootNavigator: RootNavigator = {
    showOnboarding: () => this.setRoot(['Onboarding']),
    showTabs: () => this.setRoot(TAB_NAMES),
    pushScreen: (name, props) => {
      const { routes, stackName } = this.state;
      this.updateState({ routes: [...routes, this.createRoute(stackName, name, props)] });
    },
  };

  readonly getState = (): NavigationState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  selectTab(tabName: TabName): void {
    this.updateState({ stackName: tabName });
  }

  private updateState(changes: Partial<NavigationState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  private setRoot(stackNames: readonly [StackName, ...StackName[]]): Promise<void> {
    this.updateState({
      routes: stackNames.map((name) => this.createRoute(name, name, {})),
      stackName: stackNames[0],
    });
    return Promise.resolve();
  }

  private updateRoute(id: number, changes: Partial<Route>): void {
    this.updateState({
      routes: this.state.routes.map((route) =>
        route.id === id ? { ...route, ...changes } : route,
      ),
    });
  }

  private createRoute(stackName: StackName, name: ScreenName, props: Route['props']): Route {
    const id = this.routeCount++;
    const navigator: ScreenNavigator = {
      pushScreen: this.rootNavigator.pushScreen,
      popScreen: () =>
        this.updateState({ routes: this.state.routes.filter((route) => route.id !== id) }),
      resetToTab: (tabName) => {
        const { routes } = this.state;
        const pushedRoutes = routes.filter((route) => route.stackName === stackName).slice(1);
        this.updateState({
          routes: routes.filter((route) => !pushedRoutes.includes(route)),
          stackName: tabName,
        });
      },
      setTitle: (title) => this.updateRoute(id, { title }),
      setTopBarButton: (button) => this.updateRoute(id, { button }),
    };
    return { id, stackName, name, props, navigator, title: SCREEN_TITLES[name] };
  }
}
