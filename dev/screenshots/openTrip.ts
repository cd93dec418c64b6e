import type { Itinerary } from "../../domain/schemas/itinerary";
import { storeTrip, type TripOptions } from "../stack/trips";
import type { ScenarioContext } from "./Scenario";

/** Stores a trip in an account that has none, and opens it in the Editor. */
export async function openTrip(
  { page, account }: ScenarioContext,
  options: TripOptions,
): Promise<Itinerary> {
  await page.getByText("No trips yet").waitFor();
  const trip = await storeTrip(account?.userId ?? "", options);
  await page.reload();
  await page.getByText(trip.title).click();
  return trip;
}
