import { routeLeg } from "../../../domain/routing/routeLeg";
import { computeLegsContract } from "../../../domain/schemas/leg";
import { defineCallable } from "../common/defineCallable";
import { loadRoadGraph } from "./loadSnapshot";

export const computeLegs = defineCallable(
  computeLegsContract,
  async ({ legs, vehicleClass }, { firestore }) => {
    const graph = await loadRoadGraph(firestore);
    return { legs: legs.map((request) => routeLeg(graph, request, vehicleClass)) };
  },
  { memory: "512MiB" },
);
