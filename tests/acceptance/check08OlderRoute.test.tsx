import { screen } from "@testing-library/react-native";
import { listDrawnKinds, loadMap } from "../support/map";
import { openTrip, renderAppWithTrips, waitForRoutedLegs } from "../support/trips";

describe.each([{ geometry: null }, { geometryVersion: 0 }])("a route saved with %j", (fields) => {
  test("is drawn on real roads", async () => {
    await renderAppWithTrips([fields]);
    await openTrip();
    await waitForRoutedLegs();
    await loadMap();

    expect(listDrawnKinds()).toContain("gravel");
    expect(screen.queryByText(/Route data missing/i)).toBeNull();
  });

  test("is drawn with no signal", async () => {
    const { device } = await renderAppWithTrips([fields]);
    await device.relaunch({ isOnline: false });
    await openTrip();
    await loadMap();

    expect(listDrawnKinds()).toEqual(["estimate", "estimate"]);
    expect(device.reportedErrors).toEqual([]);
  });
});
