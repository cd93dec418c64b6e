import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp";
import { createMember, recordActiveDays, signInByEmail } from "../support/signIn";
import { findHome, openProfile } from "../support/signInSteps";

test("the referrer's badge appears on the referee's 30th active day, not the 29th", async () => {
  const referrer = await createMember();
  const referee = await signInByEmail({ referralCode: referrer.referralCode });
  await recordActiveDays(referee.userId, 1, 29);

  await renderApp({ account: referrer });
  await openProfile();
  await screen.findByText("Next friend: 29 of 30 active days");
  expect(screen.queryByText("Founding Referrer")).toBeNull();

  await recordActiveDays(referee.userId, 30, 30);
  fireEvent.press(await findHome());
  await openProfile();
  expect(await screen.findByText("Founding Referrer")).toBeOnTheScreen();
});
