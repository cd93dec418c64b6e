import { screen } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { openFollow } from "../support/follow";
import { renderRoutedTrip } from "../support/trips";

const readRealClock = Date.now;

afterEach(() => {
  Date.now = readRealClock;
});

test("Follow warns of the closed season when a trip planned for June starts in January", async () => {
  await renderRoutedTrip({
    stops: [TOWNS.aliceSprings, TOWNS.hallsCreek],
    startDate: "2040-06-07",
  });
  const offsetMs = Date.parse("2040-01-15T00:00:00Z") - readRealClock();
  Date.now = () => readRealClock() + offsetMs;

  await openFollow();

  expect(await screen.findByText("Tanami Track may be closed")).toBeOnTheScreen();
});
