import { z } from "zod";
import { idSchema, vehicleClassSchema } from "./common";
import { defineContract } from "./contract";
import { curatedStopSchema } from "./curatedRoute";
import { legGuideSchema, routedLegSchema } from "./leg";

/** `details.reason` of the error that `copyCuratedRoute` returns for a locked route. */
export const PREMIUM_PACK_REASON = "premium_pack";

export const routeCopySchema = z.object({
  title: z.string(),
  vehicleClass: vehicleClassSchema,
  stops: z.array(
    curatedStopSchema
      .pick({ lat: true, lng: true, label: true, nights: true })
      .extend({ guide: legGuideSchema.nullable() }),
  ),
  /** `routedLegs[index]` leaves `stops[index]`. */
  routedLegs: z.array(routedLegSchema),
});
export type RouteCopy = z.infer<typeof routeCopySchema>;

export const copyCuratedRouteContract = defineContract(
  "copyCuratedRoute",
  z.object({ routeId: idSchema }),
  routeCopySchema,
);
