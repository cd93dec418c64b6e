import { TOWNS } from "../../dev/fakes/towns";
import type { RoadGraph } from "../../domain/routing/roadGraph";
import type { CuratedRoute } from "../../domain/schemas/curatedRoute";
import type { PlaceIndex } from "../../domain/search/placeIndex";
import { createRoutedTrip } from "./followDrive";
import { createVehicle, getFinding, listFindings } from "./tripCheck";

const PORT_AUGUSTA = { label: "Port Augusta", lat: -32.492, lng: 137.765 };
const DARWIN = { label: "Darwin", lat: -12.463, lng: 130.842 };
const LAVERTON = { label: "Laverton", lat: -28.626, lng: 122.404 };
const WARBURTON = { label: "Warburton", lat: -26.134, lng: 126.58 };

interface Catalog {
  graph: RoadGraph;
  placeIndex: PlaceIndex;
  routes: { route: CuratedRoute }[];
}

/** The trip check on real roads, which must hold on the seed and on the national dataset. */
export function describeTripCheck({ graph, placeIndex, routes }: Catalog): void {
  const curatedRoutes = routes.map(({ route }) => route);
  const createInput = (stops, startDate = "2027-06-07") => ({
    trip: { ...createRoutedTrip(graph, stops), startDate },
    placeIndex,
    curatedRoutes,
  });
  const tanamiStops = [TOWNS.aliceSprings, TOWNS.hallsCreek];
  const listTopic = (topic, input) =>
    listFindings(input).filter((finding) => finding.topic === topic);

  describe.each([
    ["with", graph],
    ["without", null],
  ])("500 km of range on the Tanami, %s the road graph", (_description, roadGraph) => {
    const input = { ...createInput(tanamiStops), roadGraph };
    const finding = getFinding("fuel", input);
    const { extraLitres: litres } = finding.fixes.find((fix) => fix.kind === "set_extra_fuel");
    const getSeverity = (extraLitres) =>
      getFinding("fuel", { ...input, vehicle: createVehicle({ extraLitres }) }).severity;

    it("cannot cross", () => {
      expect(finding).toMatchObject({ severity: "danger", title: `Carry ${litres} L more` });
      expect(finding.message).toMatch(/^Yuendumu to Billiluna/);
    });

    it("passes with the litres named, and not with one fewer", () => {
      expect([getSeverity(litres - 1), getSeverity(litres)]).toEqual(["danger", "ok"]);
    });
  });

  describe("a trip that was not copied from a curated route", () => {
    it.each([
      ["2027-01-15", "danger"],
      ["2027-12-01", "danger"],
      ["2027-06-07", "ok"],
      [null, "unknown"],
    ])("rates the Tanami's closed season on %s as %s", (startDate, expected) => {
      const closures = listTopic("closure", createInput(tanamiStops, startDate));
      expect(closures.map(({ severity }) => severity)).toEqual([expected]);
    });

    it("needs only the permit of the part that it drives, in either direction", () => {
      const permits = listTopic("permit", createInput([WARBURTON, LAVERTON]));
      expect(permits.map(({ title }) => title)).toEqual(["Western Australian transit permits"]);
    });

    it("has no permit or closure on the Stuart Highway, where such roads start", () => {
      const input = createInput([PORT_AUGUSTA, DARWIN], "2027-01-15");
      expect([...listTopic("permit", input), ...listTopic("closure", input)]).toEqual([]);
    });
  });
}
