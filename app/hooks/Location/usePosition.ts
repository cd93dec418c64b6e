import { useEffect, useState } from "react";
import type { PositionFix } from "../../../domain/schemas/position";
import { useServices } from "../../contexts/RuntimeContext";
import { canReceiveFixes } from "../../services/LocationService";
import { useLocationAccess } from "./useLocationAccess";

/**
 * Watches the position while mounted and `isEnabled`. Null without access and before the first fix.
 * The fix can be old or approximate: read its `timestamp` and `accuracyM`.
 */
export function usePosition(isEnabled = true): PositionFix | null {
  const { location, reportError } = useServices();
  const hasAccess = canReceiveFixes(useLocationAccess());
  const [fix, setFix] = useState<PositionFix | null>(null);

  useEffect(() => {
    if (!isEnabled || !hasAccess) return;
    const watch = location.watchPosition(setFix).catch(reportError);
    return () => void watch.then((stopWatch) => stopWatch?.());
  }, [isEnabled, hasAccess, location, reportError]);

  return hasAccess ? fix : null;
}
