import { once } from "node:events";
import { createServer } from "node:net";
import { LOOPBACK_HOST } from "../ports";
import { assertPortIsFree, findChromium } from "./prerequisites";

afterEach(() => jest.restoreAllMocks());

test("names a port that is in use", async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  const { port } = server.address();

  const assertion = assertPortIsFree("inbox", LOOPBACK_HOST, port).finally(() => server.close());

  await expect(assertion).rejects.toThrow(`Port ${port} (inbox) is in use.`);
});

test("reports Chromium as missing when it is not on PATH", () => {
  jest.replaceProperty(process, "env", { PATH: __dirname });
  expect(findChromium).toThrow("Chromium is missing.");
});

test("prefers CHROMIUM_PATH to PATH", () => {
  jest.replaceProperty(process, "env", { ...process.env, CHROMIUM_PATH: process.execPath });
  expect(findChromium()).toBe(process.execPath);
});
