import type { ServiceCategory } from "../../domain/safety/nearestServices";
import type { ChecklistCategory } from "../../domain/schemas/checklist";
import type { IconName } from "../components/Common/Icon";

export const EMERGENCY_NUMBER = "000";

export const SERVICE_LIST_TITLES: Record<ServiceCategory, string> = {
  hospital: "Nearest hospitals",
  remote_clinic: "Nearest remote clinics",
  mechanic: "Nearest mechanics",
  roadhouse: "Nearest roadhouses",
};

export const CHECKLIST_ICONS: Record<ChecklistCategory, IconName> = {
  water: "water",
  fuel: "gas-station",
  comms: "radio",
  spares: "construct",
  other: "list",
};

/** Most urgent first. docs/safety-and-journal.md gives the sources. */
export const NO_SIGNAL_ADVICE: readonly { icon: IconName; title: string; text: string }[] = [
  {
    icon: "car",
    title: "Stay with your vehicle",
    text: "It's your shade and your water, and searchers will see it long before they see you. Don't walk for help.",
  },
  {
    icon: "access-point",
    title: "Life in danger? Set off your beacon",
    text: "Put it in the open with the aerial up, and leave it on until help arrives. Use a satellite phone or HF radio too, if you have one.",
  },
  {
    icon: "radio-handheld",
    title: "Call on UHF channel 5",
    text: "It's kept for emergencies. Turn on duplex to reach a repeater, then try 40, the road channel. A handheld carries only about 5 km, so keep calling.",
  },
  {
    icon: "call",
    title: "000 and 112 both need coverage",
    text: "Try 000 anyway: it uses any carrier in range, even with no SIM or credit. 112 does nothing more, and you can't text 000.",
  },
  {
    icon: "sunny",
    title: "Rest in the shade and be seen",
    text: "Keep drinking, and do any work in the cool of the day. Raise the bonnet and lay out something bright.",
  },
];
