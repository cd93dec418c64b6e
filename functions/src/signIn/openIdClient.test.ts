import { createOpenIdClient } from "./openIdClient";

afterEach(() => jest.restoreAllMocks());

test.each(["apple", "google"])("%s without a client id is not configured", async (provider) => {
  jest.replaceProperty(process, "env", {});
  await expect(createOpenIdClient(provider)).rejects.toMatchObject({
    details: { reason: "provider_not_configured" },
  });
});
