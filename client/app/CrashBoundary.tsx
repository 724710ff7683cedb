import { Component, type ReactNode } from "react";

import { t } from "@/i18n";
import { reportError } from "@/platform/crash-reports";
import { TroubleScreen } from "@/screens/TroubleScreen";

/** Drafts live outside the screens, so starting the screens again loses nothing. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportError(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <TroubleScreen
        message={t.trouble.crashed}
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
