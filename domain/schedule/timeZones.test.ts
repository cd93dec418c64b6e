import { findTimeZone } from "./timeZones";

describe("findTimeZone", () => {
  it.each([
    ["Caiguna", -32.27, 125.49, "Perth"],
    ["Kununurra", -15.77, 128.74, "Perth"],
    ["Cocklebiddy", -32.04, 126.1, "Eucla"],
    ["Madura", -31.9, 127.02, "Eucla"],
    ["Eucla", -31.68, 128.88, "Eucla"],
    ["Border Village", -31.64, 129.004, "Eucla"],
    ["Nullarbor", -31.45, 130.9, "Adelaide"],
    ["Innamincka", -27.75, 140.74, "Adelaide"],
    ["Renmark", -34.17, 140.75, "Adelaide"],
    ["Mt Dare", -26.07, 135.25, "Adelaide"],
    ["Kulgera", -25.84, 133.3, "Darwin"],
    ["Broken Hill", -31.96, 141.46, "Broken_Hill"],
    ["Menindee", -32.39, 142.42, "Sydney"],
    ["Boggabilla", -28.605, 150.36, "Sydney"],
    ["Mungindi", -28.98, 148.99, "Sydney"],
    ["Tweed Heads", -28.18, 153.54, "Sydney"],
    ["Coolangatta", -28.168, 153.535, "Brisbane"],
    ["Goondiwindi", -28.547, 150.31, "Brisbane"],
    ["Hungerford", -28.997, 144.41, "Brisbane"],
    ["Birdsville", -25.9, 139.35, "Brisbane"],
    ["Camooweal", -19.92, 138.12, "Brisbane"],
    ["Nelson", -38.05, 141.01, "Melbourne"],
    ["Hobart", -42.88, 147.33, "Hobart"],
    ["Lord Howe Island", -31.55, 159.08, "Lord_Howe"],
  ])("gives the zone of %s", (_name, lat, lng, expected) => {
    expect(findTimeZone({ lat, lng })).toBe(`Australia/${expected}`);
  });
});
