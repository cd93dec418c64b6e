import type { ChecklistCategory } from "../schemas/checklist";

export const TEMPLATE_CATEGORIES = ["water", "fuel", "comms", "spares"] as const;
type TemplateCategory = Exclude<ChecklistCategory, "other">;

interface ChecklistTemplate {
  title: string;
  itemTexts: readonly string[];
}

/** docs/safety-and-journal.md gives the source of each figure. */
export const CHECKLIST_TEMPLATES: Record<TemplateCategory, ChecklistTemplate> = {
  water: {
    title: "Water",
    itemTexts: [
      "10 L a person for each day between towns",
      "A reserve for 3 to 4 more days, kept apart",
      "Split across several containers, so one leak can't take it all",
      "Containers strapped down, with caps and taps checked",
      "Tank and hoses shielded from stones",
      "A full bottle each, within reach in the cab",
      "A filter or tablets for tank and creek water",
      "Extra for the radiator and any pets",
    ],
  },
  fuel: {
    title: "Fuel",
    itemTexts: [
      "Fuel use measured with the vehicle loaded",
      "Range covers the longest gap, with at least 50 km spare",
      "More allowed for gravel and towing, and up to double in deep sand",
      "Rang ahead: each remote pump is open and has your fuel",
      "Tanks filled at the last sure pump",
      "Approved jerry cans, strapped down outside the cab",
      "A spout or siphon, and a spare fuel filter",
      "AdBlue, if your diesel needs it",
      "Cash, for when the card reader is down",
    ],
  },
  comms: {
    title: "Comms",
    itemTexts: [
      "Distress beacon registered, in date and within reach",
      "Satellite phone or HF radio charged and tested",
      "Police, Flying Doctor and roadside numbers on paper",
      "UHF tested: 40 on the road, 5 for emergencies only",
      "A contact has your route, dates, rego, medical needs and beacon ID",
      "They know when to ring the police if you don't check in",
      "Official road reports checked today",
      "Trip downloaded, with a paper map and compass as backup",
      "Charging leads and a full power bank",
    ],
  },
  spares: {
    title: "Spares",
    itemTexts: [
      "Two spare wheels, pumped up, and one for the trailer",
      "Jack, base plate and a wheel brace that fits",
      "Tyre plugs, compressor and pressure gauge",
      "Drive belts, radiator hoses and clamps",
      "Engine oil, coolant and brake fluid",
      "Air filter, fuses and globes",
      "Jump starter or leads",
      "Long-handled shovel and recovery boards",
      "Recovery strap and rated shackles, never used on a tow ball",
      "Tool kit, fencing wire, cable ties and tape",
      "Wheel bearings and grease, if you're towing",
      "First aid kit, snake bite bandages and spare medication",
      "Fire extinguisher, torch and a tarp for shade",
      "Spare key, carried by a passenger",
    ],
  },
};
