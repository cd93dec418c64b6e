import { describeDeviation, describeWarning } from "../../../domain/follow/alerts";
import type { FollowRoute } from "../../../domain/follow/followRoute";
import { listVisibleWarnings } from "../../../domain/follow/session";
import { computeBearing } from "../../../domain/geo/sphere";
import type { FollowSession } from "../../../domain/schemas/followSession";
import { useAccount } from "../../contexts/RuntimeContext";
import { useTheme } from "../../contexts/ThemeContext";
import { AlertBanner } from "./AlertBanner";

interface WarningBannersProps {
  route: FollowRoute;
  session: FollowSession;
}

/** Leaving the route, last fuel and river crossings. */
export function WarningBanners({ route, session }: WarningBannersProps) {
  const { colors } = useTheme();
  const { follow } = useAccount();
  const { fix, rejoinPoint, km } = session.progress;
  const deviation = describeDeviation(route.trip.stops, session.progress);
  return (
    <>
      {deviation && (
        <AlertBanner
          {...deviation}
          colors={colors.tones.danger}
          icon={rejoinPoint ? "navigation" : "arrow-u-down-left-bold"}
          // The map is north-up, so the arrow points at the route as it is drawn.
          iconRotation={fix && rejoinPoint ? computeBearing(fix, rejoinPoint) : 0}
        />
      )}
      {listVisibleWarnings(route, session).map((warning) => (
        <AlertBanner
          key={`${warning.kind}/${warning.km}/${warning.endKm}`}
          {...describeWarning(warning, km)}
          colors={colors.drivingAlert}
          icon={warning.kind === "last_fuel" ? "gas-station" : "waves"}
          action={{
            hint: "Dismisses this warning",
            icon: "close",
            onPress: () => follow.dismissWarning(warning),
          }}
        />
      ))}
    </>
  );
}
