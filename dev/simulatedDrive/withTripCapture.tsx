import { useEffect } from "react";
import type { MapViewComponent, MapViewProps } from "../../app/services/MapView";
import type { SimulatedDrive } from "./createSimulatedDrive";

/** Offers the trip that a map draws to the simulated drive, which has no access to the app's data. */
export function withTripCapture(
  MapView: MapViewComponent,
  drive: Pick<SimulatedDrive, "offerPaths">,
): MapViewComponent {
  return function TripCapturingMapView(props: MapViewProps) {
    const paths = props.lines?.find((line) => line.variant === "surface")?.paths;
    useEffect(() => {
      if (paths?.length) drive.offerPaths(paths);
    }, [paths]);
    return <MapView {...props} />;
  };
}
