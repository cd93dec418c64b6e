import { fireEvent, screen } from "@testing-library/react-native";

/** The card's label starts with the route's title. */
export function matchRouteCard(title: string): RegExp {
  return new RegExp(`^${title},`);
}

export async function openExplore(): Promise<void> {
  fireEvent.press(await screen.findByRole("tab", { name: "Explore" }));
}

export async function chooseFilter(name: string, option: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(name));
  fireEvent.press(await screen.findByLabelText(option));
}

/** Filters by `region` and 4WD first, because the virtualised list renders only its first cards. */
export async function openRoute({ title, region }: { title: string; region: string }) {
  await openExplore();
  await chooseFilter("Region", region);
  await chooseFilter("Vehicle", "4WD");
  fireEvent.press(await screen.findByLabelText(matchRouteCard(title)));
  await screen.findByText("Longest fuel gap");
}
