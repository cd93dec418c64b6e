import { once } from "node:events";
import { createServer } from "node:http";
import { fetchForecast } from "./fetchForecast";

const MARREE = { lat: -29.64557, lng: 138.06362 };
const MARLA = { lat: -27.30361, lng: 133.62278 };
const DAILY = {
  time: ["2027-06-07", "2027-06-08"],
  weather_code: [0, 95],
  temperature_2m_min: [6.1, 9],
  temperature_2m_max: [21.4, 18],
  precipitation_sum: [0, 12.5],
  wind_speed_10m_max: [14, 41],
};

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return `http://127.0.0.1:${server.address().port}/v1/forecast?apikey=test-key`;
}

function startJsonServer(body) {
  return startServer((_, response) => response.end(JSON.stringify(body)));
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test("converts the parallel arrays to one entry per day", async () => {
  const { locations } = await fetchForecast(await startJsonServer({ daily: DAILY }), [MARREE]);
  expect(locations[0].days[1]).toEqual({
    date: "2027-06-08",
    condition: "storm",
    minTemperatureC: 9,
    maxTemperatureC: 18,
    rainMm: 12.5,
    maxWindKmh: 41,
  });
});

test("pairs an array response with the points in order", async () => {
  const url = await startJsonServer([{ daily: DAILY }, { daily: { time: [] } }]);
  const { locations } = await fetchForecast(url, [MARREE, MARLA]);
  expect(locations).toMatchObject([
    { ...MARREE, days: [{}, {}] },
    { ...MARLA, days: [] },
  ]);
});

test("sends rounded coordinates and keeps the API key of the address", async () => {
  let query;
  const url = await startServer((request, response) => {
    query = Object.fromEntries(new URL(request.url, url).searchParams);
    response.end(JSON.stringify([{ daily: DAILY }, { daily: DAILY }]));
  });
  await fetchForecast(url, [MARREE, MARLA]);
  expect(query).toMatchObject({
    apikey: "test-key",
    latitude: "-29.65,-27.30",
    longitude: "138.06,133.62",
    timezone: "auto",
  });
});

test("a missing series, null element, short series or unknown code becomes null", async () => {
  const daily = {
    time: DAILY.time,
    weather_code: [0, 42],
    temperature_2m_min: [6],
    temperature_2m_max: [21, null],
    wind_speed_10m_max: [14, "calm"],
  };
  const { locations } = await fetchForecast(await startJsonServer({ daily }), [MARREE]);
  expect(locations[0].days[1]).toEqual({
    date: "2027-06-08",
    condition: null,
    minTemperatureC: null,
    maxTemperatureC: null,
    rainMm: null,
    maxWindKmh: null,
  });
});

test.each([
  ["no daily object", {}],
  ["no dates", { daily: { weather_code: [0] } }],
  ["more locations than points", [{ daily: DAILY }, { daily: DAILY }]],
])("rejects a response with %s", async (_, body) => {
  const result = fetchForecast(await startJsonServer(body), [MARREE]);
  await expect(result).rejects.toMatchObject({ code: "unavailable" });
});

test("rejects an error status without disclosing the API key", async () => {
  const url = await startServer((_, response) => response.writeHead(429).end());
  await expect(fetchForecast(url, [MARREE])).rejects.toMatchObject({
    code: "unavailable",
    message: "The forecast source returned status=429.",
  });
});

test("rejects a body that is not JSON", async () => {
  const url = await startServer((_, response) => response.end("<html>"));
  await expect(fetchForecast(url, [MARREE])).rejects.toMatchObject({ code: "unavailable" });
});

test("rejects a reset connection", async () => {
  const url = await startServer((request) => request.socket.destroy());
  await expect(fetchForecast(url, [MARREE])).rejects.toMatchObject({ code: "unavailable" });
});

test.each([
  ["sends no headers", () => {}],
  ["stalls in the body", (_, response) => response.write("{")],
])("times out when the server %s", async (_, handleRequest) => {
  const result = fetchForecast(await startServer(handleRequest), [MARREE], 100);
  await expect(result).rejects.toMatchObject({ code: "deadline-exceeded" });
});
