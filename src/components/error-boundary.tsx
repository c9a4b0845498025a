import { Component, type PropsWithChildren, type ReactNode } from "react";
import { Translation } from "react-i18next";

import { ErrorState } from "./error-state";
import { FullScreen } from "./full-screen";

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

/** Replaces children that failed to render. Retry mounts them again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FullScreen>
        <Translation>
          {(t) => (
            <ErrorState
              title={t("errors.unexpectedTitle")}
              message={t("errors.unexpectedMessage")}
              onRetry={() => this.setState({ hasError: false })}
            />
          )}
        </Translation>
      </FullScreen>
    );
  }
}
