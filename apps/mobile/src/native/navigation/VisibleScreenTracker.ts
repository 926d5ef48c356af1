import { Navigation } from 'react-native-navigation';

import type { Unsubscribe } from '../../platform/Device';

/**
 * Follows the appearance events of all screens. A screen cannot listen for its own: Android can
 * report its first appearance before React has mounted it.
 */
export class VisibleScreenTracker {
  private componentId: string | undefined;
  private readonly appearedComponentIds = new Set<string>();
  private readonly listeners = new Set<() => void>();

  private readonly subscriptions = [
    Navigation.events().registerComponentDidAppearListener(({ componentId }) => {
      this.appearedComponentIds.add(componentId);
      this.setComponentId(componentId);
    }),
    Navigation.events().registerComponentDidDisappearListener(({ componentId }) => {
      // The next screen can appear before the previous one disappears.
      if (componentId === this.componentId) {
        this.clear();
      }
    }),
  ];

  /** Returns undefined during a transition. */
  findComponentId(): string | undefined {
    return this.componentId;
  }

  /** Returns undefined until the screen has first appeared. */
  findVisibility(componentId: string): boolean | undefined {
    return this.appearedComponentIds.has(componentId)
      ? componentId === this.componentId
      : undefined;
  }

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  clear(): void {
    this.setComponentId(undefined);
  }

  stop(): void {
    this.subscriptions.forEach((subscription) => subscription.remove());
  }

  private setComponentId(componentId: string | undefined): void {
    this.componentId = componentId;
    this.listeners.forEach((listener) => listener());
  }
}
