import { estimateLeg } from "../../../domain/itinerary/estimateLeg";
import { SimulatedPhone } from "../../../tests/support/simulation/SimulatedPhone";
import { SimulatedServer } from "../../../tests/support/simulation/SimulatedServer";
import { createConnectivity } from "../common/createConnectivity";
import { createLegController } from "./createLegController";

const DERBY = { label: "Derby", lat: -17.3, lng: 123.63 };
const KUNUNURRA = { label: "Kununurra", lat: -15.77, lng: 128.74 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a route that arrives after sign-out is not stored", async () => {
  const phone = new SimulatedPhone(new SimulatedServer());
  await phone.relaunch();
  const draft = { title: "Gibb", vehicleClass: "4wd", stops: [DERBY, KUNUNURRA] };
  const trip = await phone.itineraries.createTrip(draft);
  let sendReply;
  const legs = createLegController({
    backend: { call: () => new Promise((resolve) => (sendReply = resolve)) },
    connectivity: createConnectivity({ subscribeToNetwork: () => () => {} }),
    itineraries: phone.itineraries,
    getRoadGraph: async () => null,
    reportError: jest.fn(),
  });
  const stopLegs = legs.start();
  await jest.advanceTimersByTimeAsync(0);

  stopLegs();
  sendReply({ legs: [estimateLeg(DERBY, KUNUNURRA, "no_road")] });
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.listTrips()).toEqual([trip]);
});
