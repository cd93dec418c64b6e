import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  compact?: boolean;
}

export function ErrorState({
  title = "That didn't load",
  message,
  onRetry,
  compact,
}: ErrorStateProps) {
  return (
    <EmptyState
      landscape="plain"
      title={title}
      message={message}
      action={{ label: "Try again", icon: "refresh", onPress: onRetry }}
      compact={compact}
    />
  );
}
