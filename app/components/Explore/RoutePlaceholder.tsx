import type { RouteLoadStatus } from "../../hooks/Explore/useCuratedRoutes";
import { EmptyState } from "../Common/EmptyState";
import { ErrorState } from "../Common/ErrorState";
import { PictureCardSkeletons } from "../Common/PictureCardSkeletons";

interface RoutePlaceholderProps {
  status: Exclude<RouteLoadStatus, "ready">;
  onRetry: () => void;
}

/** Shown in place of the routes until the phone has them. */
export function RoutePlaceholder({ status, onRetry }: RoutePlaceholderProps) {
  switch (status) {
    case "loading":
      return <PictureCardSkeletons label="Loading routes" />;
    case "offline":
      return (
        <EmptyState
          compact
          landscape="dunes"
          title="No signal"
          message="Routes load when you're back in range, then stay on this phone."
        />
      );
    case "failed":
      return (
        <ErrorState
          compact
          title="Routes didn't load"
          message="Check your signal and try again."
          onRetry={onRetry}
        />
      );
  }
}
