import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';

export function AppErrorBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>
  );
}

function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ScrollScreen>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        description="Your decisions and drafts are still saved."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      />
    </ScrollScreen>
  );
}
