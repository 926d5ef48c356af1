import { Component, type ReactNode } from 'react';

import { EmptyState } from '../components/base/EmptyState';
import { ScrollContent } from '../components/base/ScrollContent';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  onRetry: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  private retryRender(): void {
    this.props.onRetry();
    this.setState({ hasError: false });
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScrollContent>
        <EmptyState
          icon="triangle-alert"
          title="Something went wrong"
          message="Your favourites and settings are safe."
          actions={[{ label: 'Try again', onPress: () => this.retryRender() }]}
        />
      </ScrollContent>
    );
  }
}
