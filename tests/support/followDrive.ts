import { createRandom, type Random } from "../../bench/random";
import type { FollowAlert } from "../../domain/follow/alerts";
import type { FollowRoute } from "../../domain/follow/followRoute";
import { applyFix, createSession } from "../../domain/follow/session";
import { summarizeProgress } from "../../domain/follow/summary";
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from "../../domain/geo/sphere";
import { getBearingAtKm, getPointAtKm } from "../../domain/geo/tripLine";
import { createItinerary, type StopDraft } from "../../domain/itinerary/createItinerary";
import { clampNumber } from "../../domain/numbers";
import type { RoadGraph } from "../../domain/routing/roadGraph";
import { routeLeg } from "../../domain/routing/routeLeg";
import type { LatLng } from "../../domain/schemas/common";
import { followSessionSchema, type FollowSession } from "../../domain/schemas/followSession";
import type { Itinerary } from "../../domain/schemas/itinerary";
import type { PositionFix } from "../../domain/schemas/position";

/** 8:00 am in Alice Springs on 7 June 2027. */
export const DEPARTURE_AT = Date.parse("2027-06-07T08:00:00+09:30");
const MS_PER_KM = 45_000;

export function createRoutedTrip(
  graph: RoadGraph,
  stops: StopDraft[],
  title = "Test trip",
): Itinerary {
  const routedLegs = stops
    .slice(1)
    .map((to, index) => routeLeg(graph, { from: stops[index], to, via: [] }, "4wd"));
  return createItinerary({ title, vehicleClass: "4wd", stops, routedLegs }, DEPARTURE_AT);
}

export function offsetPoint({ lat, lng }: LatLng, northKm: number, eastKm = 0): LatLng {
  const kmPerLngDegree = KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  return { lat: lat + northKm / KM_PER_DEGREE, lng: lng + eastKm / kmPerLngDegree };
}

/** Feeds fixes to one session at 80 km/h, and collects its alerts. */
export class TestDrive {
  session: FollowSession;
  readonly alerts: (FollowAlert & { km: number })[] = [];
  now = DEPARTURE_AT;
  private km = 0;
  private readonly random: Random;

  /** Each fix of `driveToKm` is displaced by up to `noiseKm` on each axis. */
  constructor(
    public route: FollowRoute,
    private readonly noiseKm = 0,
    seed = 1,
  ) {
    this.session = createSession(route, undefined, this.now);
    this.random = createRandom(seed);
  }

  get summary() {
    return summarizeProgress(this.route, this.session.progress, this.now);
  }

  sendFix(fix: LatLng & Partial<PositionFix>): void {
    const { lat, lng, accuracyM = 10, heading = null } = fix;
    const timestamp = Math.round(this.now);
    const result = applyFix(this.route, this.session, { lat, lng, accuracyM, heading, timestamp });
    this.session = result.session;
    this.alerts.push(...result.alerts.map((alert) => ({ ...alert, km: this.km })));
  }

  /** Sends one fix at `km`, after the time that the drive there takes. */
  jumpToKm(km: number, { hasHeading = false } = {}): void {
    const { line } = this.route;
    this.now += Math.abs(km - this.km) * MS_PER_KM;
    this.km = km;
    const point = offsetPoint(getPointAtKm(line, km), this.createNoiseKm(), this.createNoiseKm());
    this.sendFix({ ...point, heading: hasHeading ? getBearingAtKm(line, km) : null });
  }

  driveToKm(targetKm: number, stepKm = 0.1): void {
    do {
      this.jumpToKm(this.km + clampNumber(targetKm - this.km, -stepKm, stepKm));
    } while (Math.abs(targetKm - this.km) > 1e-9);
  }

  /** Passes the session through its stored form. */
  relaunch(): void {
    this.session = followSessionSchema.parse(JSON.parse(JSON.stringify(this.session)));
  }

  private createNoiseKm(): number {
    return (2 * this.random.nextFraction() - 1) * this.noiseKm;
  }
}

/** Drives the whole route with 40 m of noise. Every 7 km it adds an outlier and relaunches. */
export function replayNoisyDrive(route: FollowRoute): TestDrive {
  const drive = new TestDrive(route, 0.04);
  for (let km = 0; km < route.line.lengthKm; km += 7) {
    drive.driveToKm(km);
    drive.sendFix({ ...getPointAtKm(route.line, km + 30), accuracyM: 2_500 });
    drive.relaunch();
  }
  drive.driveToKm(route.line.lengthKm);
  return drive;
}
