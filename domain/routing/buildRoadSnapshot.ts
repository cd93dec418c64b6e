import { packSections } from "../snapshot/container";
import { buildHierarchy } from "./buildHierarchy";
import type { RoadNetwork } from "./roadGraph";

/** The `roads` snapshot part. Takes seconds on a national network, so it never runs on a phone. */
export function buildRoadSnapshot(network: RoadNetwork): Uint8Array {
  const fastest = buildHierarchy(network, "fastest");
  const sealed = buildHierarchy(network, "sealed");
  return packSections({
    ...network,
    fastestOffsets: fastest.offsets,
    fastestTargets: fastest.targets,
    fastestCosts: fastest.costs,
    fastestSources: fastest.sources,
    sealedOffsets: sealed.offsets,
    sealedTargets: sealed.targets,
    sealedCosts: sealed.costs,
    sealedSources: sealed.sources,
  });
}
