import { Component, type ReactNode } from "react";

import { ErrorState } from "./ErrorState";
import { Screen } from "./Screen";

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

/** Requires a SafeAreaProvider ancestor. A retry mounts `children` again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen scroll>
        <ErrorState
          title="Saltbush hit a washout"
          message="Something went wrong on this screen. Your saved trips are still on this phone. If it happens again, check that the phone has free space."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
