import { screen, waitFor } from "@testing-library/react-native";
import { openFollow, sendFixAtKm, startFollowing } from "../support/follow";
import { listDrawnKinds, loadMap } from "../support/map";
import { openTrip, renderAppWithTrips } from "../support/trips";

describe.each([{ geometry: null }, { geometryVersion: 0 }])("a route saved with %j", (fields) => {
  test("is drawn on real roads on Follow", async () => {
    await renderAppWithTrips([fields]);
    await openTrip();
    await openFollow();
    await loadMap();

    await waitFor(() => expect(listDrawnKinds()).toContain("gravel"));
    expect(screen.queryByText(/Route data missing/i)).toBeNull();
  });

  test("is followed with no signal, as an estimate with unknown fuel", async () => {
    const { device } = await renderAppWithTrips([fields]);
    await device.relaunch({ isOnline: false });
    await openTrip();
    await openFollow();
    await loadMap();
    await startFollowing(device);
    await sendFixAtKm(device, 50);

    expect(listDrawnKinds()).toEqual(["estimate", "estimate"]);
    expect(screen.getByTestId("next-stop-card")).toHaveTextContent(
      /Next stop \(estimate\)Marree.*Fuel ahead is unknown/,
    );
    expect(device.reportedErrors).toEqual([]);
  });
});
