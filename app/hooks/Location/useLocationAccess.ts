import { useEffect, useState } from "react";
import { useServices } from "../../contexts/RuntimeContext";
import type { LocationAccess } from "../../services/LocationService";

/** Null until the first read completes. Never shows the system dialog. */
export function useLocationAccess(): LocationAccess | null {
  const { location } = useServices();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  useEffect(() => location.subscribeToAccess(setAccess), [location]);
  return access;
}
