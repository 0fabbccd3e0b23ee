import { Component, type ReactNode, Suspense } from 'react';
import { Column } from '../atoms/Layout';
import { ErrorState, Skeleton } from '../molecules/States';

interface BoundaryProps {
  children: ReactNode;
  /** For a part that draws nothing of its own. */
  silent?: boolean;
}

/** Lets one screen or section load, or fail and retry, on its own. */
export class Boundary extends Component<BoundaryProps, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    const { children, silent } = this.props;
    const { error } = this.state;
    if (error) {
      const retry = (): void => this.setState({ error: undefined });
      return !silent && <ErrorState error={error} onRetry={retry} />;
    }
    const waiting = !silent && (
      <Column pad="lg">
        <Skeleton cards={1} />
      </Column>
    );
    return <Suspense fallback={waiting}>{children}</Suspense>;
  }
}
