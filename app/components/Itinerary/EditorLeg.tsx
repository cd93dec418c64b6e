import { memo, type ComponentProps } from "react";
import type { LegTag } from "../../../domain/tripCheck/checkTrip";
import { LegHighlights } from "../Search/LegHighlights";
import { LegTags } from "../TripCheck/LegTags";
import { LegRow } from "./LegRow";

interface EditorLegProps
  extends
    Pick<ComponentProps<typeof LegRow>, "leg" | "guide" | "vehicleClass">,
    ComponentProps<typeof LegHighlights> {
  tags: readonly LegTag[] | undefined;
}

/** A leg with its trip check tags and its places. An edit renders only the legs that it changed. */
export const EditorLeg = memo(function EditorLeg(props: EditorLegProps) {
  const { leg, guide, vehicleClass, tags, ...highlightProps } = props;
  return (
    <LegRow
      leg={leg}
      guide={guide}
      vehicleClass={vehicleClass}
      tags={<LegTags tags={tags} />}
      trailing={<LegHighlights {...highlightProps} />}
    />
  );
});
