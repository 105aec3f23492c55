import { Component, type ComponentType, type ReactNode } from 'react';

type Props = {
  Fallback: ComponentType<{ onRetry: () => void }>;
  children: (isRetry: boolean) => ReactNode;
};
type State = { hasError: boolean; isRetry: boolean };

export default class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false, isRetry: false };

  static getDerivedStateFromError(): State {
    return { hasError: true, isRetry: true };
  }

  render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children(this.state.isRetry)
    );
  }
}
