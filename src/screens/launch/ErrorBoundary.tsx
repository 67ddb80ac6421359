import { Component, type ReactNode } from 'react';
import type { CrashReport } from '../../services/crash/CrashSink';
import { createCrashReport } from '../../services/crash/createCrashReport';
import { ToastProvider } from '../../ui/ToastProvider';
import { RenderErrorScreen } from './RenderErrorScreen';

interface ErrorBoundaryState {
  report: CrashReport | null;
}

export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { report: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { report: createCrashReport(error) };
  }

  render() {
    const { report } = this.state;
    if (!report) {
      return this.props.children;
    }
    return (
      <ToastProvider>
        <RenderErrorScreen
          report={report}
          onRetry={() => this.setState({ report: null })}
        />
      </ToastProvider>
    );
  }
}
