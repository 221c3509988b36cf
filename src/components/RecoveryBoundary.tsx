import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { FailureScreen } from './FailureScreen';

function Recovery({ resetErrorBoundary }: FallbackProps) {
  return (
    <FailureScreen
      title="Something went wrong"
      detail="This screen could not be shown. Everything you saved is safe."
      onRetry={resetErrorBoundary}
    />
  );
}

/** Turns an error while rendering into a screen with a way back. */
export function RecoveryBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Recovery}>{children}</ErrorBoundary>;
}
