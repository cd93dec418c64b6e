import { renderApp } from "../support/renderApp";

test("a signed-in traveller opens on Home with no reported error", async () => {
  const device = await renderApp();

  expect(await device.screen.findByRole("tab", { name: /Trips/ })).toBeOnTheScreen();
  expect(device.reportedErrors).toEqual([]);
});

test("a relaunch in airplane mode keeps the traveller signed in", async () => {
  const device = await renderApp();
  await device.screen.findByRole("tab", { name: /Trips/ });

  await device.relaunch({ isOnline: false });

  expect(await device.screen.findByRole("tab", { name: /Trips/ })).toBeOnTheScreen();
  expect(device.services.firebase.auth.currentUser.uid).toBe(device.account.userId);
});

test("airplane mode on one device leaves another device connected", async () => {
  const offlineDevice = await renderApp();
  const onlineDevice = await renderApp({ account: offlineDevice.account });
  const refreshToken = ({ services }) => services.firebase.auth.currentUser.getIdToken(true);

  await offlineDevice.setOnline(false);

  await expect(refreshToken(offlineDevice)).rejects.toThrow("network-request-failed");
  await expect(refreshToken(onlineDevice)).resolves.toEqual(expect.any(String));
});
