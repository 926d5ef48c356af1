import { Navigation } from 'react-native-navigation';

import type { Unsubscribe } from '../../platform/Device';

/**
 * Follows the appearance events of all screens. A screen cannot listen for its own: Android can
 * report its first appearance before React has mounted it.
 */
export class VisibleScreenTracker {
  private componentId: string | undefined;
  /** Two screens can be true: on Android, a pop that ends in a hidden tab reports an appearance. */
  private readonly visibilityByComponentId = new Map<string, boolean>();
  private readonly listeners = new Set<() => void>();

  private readonly subscriptions = [
    Navigation.events().registerComponentDidAppearListener(({ componentId }) => {
      this.visibilityByComponentId.set(componentId, true);
      this.componentId = componentId;
      this.notifyListeners();
    }),
    Navigation.events().registerComponentDidDisappearListener(({ componentId }) => {
      this.visibilityByComponentId.set(componentId, false);
      // The next screen can appear before the previous one disappears.
      if (componentId === this.componentId) {
        this.componentId = undefined;
      }
      this.notifyListeners();
    }),
  ];

  /** Returns undefined during a transition, and while the Android activity is paused. */
  findComponentId(): string | undefined {
    return this.componentId;
  }

  /** Returns undefined until the screen has first appeared. */
  findVisibility(componentId: string): boolean | undefined {
    return this.visibilityByComponentId.get(componentId);
  }

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Marks every screen as hidden. */
  clear(): void {
    for (const componentId of this.visibilityByComponentId.keys()) {
      this.visibilityByComponentId.set(componentId, false);
    }
    this.componentId = undefined;
    this.notifyListeners();
  }

  stop(): void {
    this.subscriptions.forEach((subscription) => subscription.remove());
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
