import { formatDate, formatMonthDay } from "../format/dates";
import { addCalendarDays } from "../schedule/calendar";
import { getZonedDate } from "../schedule/zonedTime";
import type { CuratedRoute } from "../schemas/curatedRoute";
import type { SegmentUse } from "./curatedOverlap";
import {
  createCallFix,
  describeLegEnds,
  type CheckContext,
  type Finding,
  type Fix,
} from "./findings";

type SeasonalClosure = CuratedRoute["seasonalClosures"][number];

/** The legs that drive on the segments that a permit or a closure covers. */
function findAffectedLegs(
  uses: readonly SegmentUse[],
  route: CuratedRoute,
  segmentIndexes: readonly number[] | null,
): number[] {
  const legIndexes = uses
    .filter((use) => use.route === route && (segmentIndexes?.includes(use.segment.order) ?? true))
    .flatMap((use) => use.legIndexes);
  return [...new Set(legIndexes)].sort((a, b) => a - b);
}

function isClosedOn({ from, to }: SeasonalClosure, date: string): boolean {
  const monthDay = date.slice(5);
  return from <= to ? monthDay >= from && monthDay <= to : monthDay >= from || monthDay <= to;
}

function listLegDates({ trip, schedule }: CheckContext, legIndex: number): string[] {
  const { departureAt } = schedule.stops[legIndex];
  const { arrivalAt } = schedule.stops[legIndex + 1];
  if (departureAt === null || arrivalAt === null) return [];
  const dates = [getZonedDate(departureAt, trip.stops[legIndex].timeZone)];
  const arrivalDate = getZonedDate(arrivalAt, trip.stops[legIndex + 1].timeZone);
  while (dates[dates.length - 1] < arrivalDate) dates.push(addCalendarDays(dates[0], dates.length));
  return dates;
}

function checkClosure(
  context: CheckContext,
  route: CuratedRoute,
  closure: SeasonalClosure,
  legIndexes: number[],
): Finding {
  const season = `${formatMonthDay(closure.from)} to ${formatMonthDay(closure.to)}`;
  const finding = {
    id: `closure-${route.id}-${route.seasonalClosures.indexOf(closure)}`,
    topic: "closure",
    details: [closure.note],
  } satisfies Partial<Finding>;
  if (!context.schedule.hasStartDate) {
    return {
      ...finding,
      severity: "unknown",
      title: `${route.title} has a closed season`,
      message: `${season}. Set a start date to check it.`,
      fixes: [{ kind: "edit_dates", label: "Set the start date" }],
    };
  }

  const closedLegs = legIndexes.flatMap((legIndex) => {
    const date = listLegDates(context, legIndex).find((legDate) => isClosedOn(closure, legDate));
    return date ? [{ legIndex, date }] : [];
  });
  if (closedLegs.length === 0) {
    const title = `${route.title} is in season`;
    return { ...finding, severity: "ok", title, message: `You miss its closed season, ${season}.` };
  }
  return {
    ...finding,
    severity: "danger",
    title: `${route.title} may be closed`,
    message: `You drive it on ${formatDate(closedLegs[0].date)}. Its closed season is ${season}.`,
    fixes: [{ kind: "edit_dates", label: "Change the dates" }],
    tag: { label: "Closed season", legIndexes: closedLegs.map(({ legIndex }) => legIndex) },
  };
}

function checkPermits({ trip }: CheckContext, uses: readonly SegmentUse[], route: CuratedRoute) {
  return route.permits.flatMap(({ name, note, url, segmentIndexes }): Finding[] => {
    const legIndexes = findAffectedLegs(uses, route, segmentIndexes);
    if (legIndexes.length === 0) return [];
    return [
      {
        id: `permit-${name}`,
        topic: "permit",
        severity: "warning",
        title: name,
        message: "Part of your trip needs this permit. Arrange it before you go.",
        details: [note, ...legIndexes.map((legIndex) => describeLegEnds(trip, legIndex))],
        fixes: url ? [{ kind: "open_link", label: "Open the permit page", url }] : [],
        tag: { label: "Permit", legIndexes },
      },
    ];
  });
}

function checkRoadReports(uses: readonly SegmentUse[]): Finding[] {
  const reports = uses.flatMap(({ route, segment }) =>
    segment.grading === "sealed" ? [] : route.roadReports,
  );
  const reportByAuthority = new Map(reports.map((report) => [report.authority, report]));
  if (reportByAuthority.size === 0) return [];
  const fixes = [...reportByAuthority.values()].flatMap(({ authority, url, phone }): Fix[] => {
    if (url) return [{ kind: "open_link", label: authority, url }];
    return phone ? [createCallFix(authority, phone)] : [];
  });
  return [
    {
      id: "road-reports",
      topic: "road_reports",
      severity: "info",
      title: "Read the road reports",
      message: "Rain can close a dirt road in any season.",
      details: [...reportByAuthority.values()].flatMap(({ authority, phone }) =>
        phone ? [`${authority}: ${phone}`] : [],
      ),
      fixes,
    },
  ];
}

/** Permits and seasonal closures of the curated roads that the trip uses. */
export function checkAccess(context: CheckContext, uses: readonly SegmentUse[]): Finding[] {
  if (!context.curatedRoutes) {
    return [
      {
        id: "permit",
        topic: "permit",
        severity: "unknown",
        title: "Can't check permits or closures",
        message: "The track guides aren't on this phone yet. They arrive once you have signal.",
      },
    ];
  }
  const routes = [...new Set(uses.map((use) => use.route))];
  const permits = routes.flatMap((route) => checkPermits(context, uses, route));
  const closures = routes.flatMap((route) =>
    route.seasonalClosures.flatMap((closure) => {
      const legIndexes = findAffectedLegs(uses, route, closure.segmentIndexes);
      return legIndexes.length > 0 ? [checkClosure(context, route, closure, legIndexes)] : [];
    }),
  );
  // Two routes over the same road name the same permit.
  const distinctPermits = new Map(permits.map((permit) => [permit.id, permit])).values();
  return [...closures, ...distinctPermits, ...checkRoadReports(uses)];
}
