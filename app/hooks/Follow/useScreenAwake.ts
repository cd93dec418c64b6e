import { useEffect } from "react";
import { useServices } from "../../contexts/RuntimeContext";

export function useScreenAwake(isEnabled: boolean): void {
  const { drivingAlerts, reportError } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    drivingAlerts.setScreenAwake(true).catch(reportError);
    return () => void drivingAlerts.setScreenAwake(false).catch(reportError);
  }, [isEnabled, drivingAlerts, reportError]);
}
