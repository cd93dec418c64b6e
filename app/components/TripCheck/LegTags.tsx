import type { LegTag } from "../../../domain/tripCheck/checkTrip";
import { SEVERITY_TONES, TOPIC_ICONS } from "../../constants/tripCheck";
import { Tag } from "../Common/Tag";

interface LegTagsProps {
  tags: readonly LegTag[] | undefined;
}

export function LegTags({ tags = [] }: LegTagsProps) {
  return tags.map(({ label, topic, severity }) => (
    <Tag key={label} label={label} icon={TOPIC_ICONS[topic]} tone={SEVERITY_TONES[severity]} />
  ));
}
