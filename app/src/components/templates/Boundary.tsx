import { onlineManager } from '@tanstack/react-query';
import { Component, type ReactNode, Suspense } from 'react';
import { Column } from '../atoms/Layout';
import { ErrorState, Skeleton } from '../molecules/States';

interface BoundaryProps {
  children: ReactNode;
  /** For a part that draws nothing of its own. */
  silent?: boolean;
}

interface BoundaryState {
  error?: Error & { beforeRetry?: () => void };
}

/** Lets one screen or section load, or fail and retry, on its own. */
export class Boundary extends Component<BoundaryProps, BoundaryState> {
  override state: BoundaryState = {};
  private stopWatching?: () => void;

  static getDerivedStateFromError(error: Error): BoundaryState {
    return { error };
  }

  override componentDidMount(): void {
    this.stopWatching = onlineManager.subscribe(online => {
      if (online && this.state.error) this.retry();
    });
  }

  override componentWillUnmount(): void {
    this.stopWatching?.();
    this.state.error?.beforeRetry?.();
  }

  private retry = (): void => {
    this.state.error?.beforeRetry?.();
    this.setState({ error: undefined });
  };

  override render(): ReactNode {
    const { children, silent } = this.props;
    const { error } = this.state;
    if (error) {
      return !silent && <ErrorState error={error} onRetry={this.retry} />;
    }
    const waiting = !silent && (
      <Column pad="lg">
        <Skeleton cards={1} />
      </Column>
    );
    return <Suspense fallback={waiting}>{children}</Suspense>;
  }
}
