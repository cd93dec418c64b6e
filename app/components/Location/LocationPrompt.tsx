import { useServices } from "../../contexts/RuntimeContext";
import { useLocationAccess } from "../../hooks/Location/useLocationAccess";
import type { LocationAccess } from "../../services/LocationService";
import { Notice } from "../Common/Notice";

const PROMPTS: Record<Exclude<LocationAccess, "granted">, { title: string; request: string }> = {
  undetermined: { title: "Saltbush needs your location", request: "Allow location" },
  denied: { title: "Location is not allowed", request: "Allow location in Settings" },
  approximate: {
    title: "Your location is only approximate",
    request: "Turn on precise location in Settings",
  },
  services_off: {
    title: "Location is turned off on this phone",
    request: "Turn on location in Settings",
  },
};

interface LocationPromptProps {
  /** Completes "Allow location …", such as "to find the nearest help". */
  purpose: string;
}

/** Explains how to give precise location access. Renders nothing once it is granted. */
export function LocationPrompt({ purpose }: LocationPromptProps) {
  const { location, reportError } = useServices();
  const access = useLocationAccess();
  if (access === null || access === "granted") return null;

  const { title, request } = PROMPTS[access];
  const action =
    access === "undetermined"
      ? { label: "Allow location", onPress: () => location.requestAccess().catch(reportError) }
      : { label: "Open Settings", onPress: () => location.openSettings().catch(reportError) };
  return (
    <Notice
      tone={access === "undetermined" ? "info" : "warning"}
      icon="location"
      title={title}
      message={`${request} ${purpose}.`}
      action={action}
      testID="location-prompt"
    />
  );
}
