import type { Scenario } from "../Scenario";

export const scenarios: Scenario[] = [
  {
    name: "home",
    async run({ page, capture }) {
      await page.getByRole("tab", { name: "Trips" }).waitFor();
      await capture("first-launch");
    },
  },
];
