import type { SearchResult } from "../../../domain/schemas/search";
import { listCautions, type Caution } from "../../../domain/search/placeCautions";
import type { Tone } from "../../constants/colors";
import { Notice } from "../Common/Notice";
import { HOSPITAL_CAUTION_LABELS, RESTRICTION_LABELS } from "../Search/describeResult";

const CAUTIONS: Record<Caution, { tone: Tone; title: string; message: string }> = {
  crocodiles: {
    tone: "danger",
    title: "Crocodile country",
    message: "Any water here may hold saltwater crocodiles, signed or not. Camp well back from it.",
  },
  swimming: {
    tone: "warning",
    title: "Swimming may be unsafe or not allowed",
    message: "Go in only where signs or rangers say you can, and never dive.",
  },
  no_vehicle: {
    tone: "warning",
    title: RESTRICTION_LABELS.no_vehicle,
    message: "You may not be able to drive to this camp.",
  },
  "4wd_only": {
    tone: "warning",
    title: RESTRICTION_LABELS["4wd_only"],
    message: "Check the road in before you take a 2WD or a caravan.",
  },
  no_caravans: {
    tone: "warning",
    title: RESTRICTION_LABELS.no_caravans,
    message: "The listing says it doesn't take caravans.",
  },
  no_emergency_department: {
    tone: "danger",
    title: HOSPITAL_CAUTION_LABELS.no_emergency_department,
    message: "In an emergency, call 000.",
  },
  unconfirmed_emergency_department: {
    tone: "warning",
    title: HOSPITAL_CAUTION_LABELS.unconfirmed_emergency_department,
    message: "It may have no emergency department. Ring ahead, or call 000 in an emergency.",
  },
  clinic: {
    tone: "warning",
    title: "A small clinic, not a hospital",
    message: "It may keep short hours. In an emergency, call 000.",
  },
  overnight_unknown: {
    tone: "info",
    title: "Overnight rules not listed",
    message: "Check the signs before you stay the night.",
  },
  fuel_unconfirmed: {
    tone: "info",
    title: "Ring ahead if you depend on this fuel",
    message: "Remote pumps can keep short hours, run dry or not sell your type.",
  },
  private_property: {
    tone: "warning",
    title: "Private property",
    message: "A homestead is someone's home. Don't count on fuel, water or a camp here.",
  },
};

interface PlaceCautionsProps {
  result: SearchResult;
}

export function PlaceCautions({ result }: PlaceCautionsProps) {
  return listCautions(result).map((caution) => <Notice key={caution} {...CAUTIONS[caution]} />);
}
