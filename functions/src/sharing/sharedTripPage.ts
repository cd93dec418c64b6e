import type { Request, Response } from "express";
import { formatDate } from "../../../domain/format/dates";
import { formatCount, formatDuration, formatKm } from "../../../domain/format/quantities";
import { fitShape } from "../../../domain/geo/fitShape";
import { hasEstimatedLeg, rebuildIfNeeded } from "../../../domain/itinerary/legs";
import type { Itinerary, ItineraryStop } from "../../../domain/schemas/itinerary";
import { shareTokenSchema } from "../../../domain/schemas/sharing";
import { getAdminFirestore } from "../common/firebase";
import { html, type Html } from "../links/html";
import { renderOpenAppButton, sendPage, type Page } from "../links/page";
import { findSharedItinerary, readSharedItinerary } from "./readSharedItinerary";

const MAX_LISTED_STOP_COUNT = 12;
const SHAPE_WIDTH = 280;
const SHAPE_HEIGHT = 120;

const LINK_ENDED_PAGE: Page = {
  status: 404,
  title: "This link isn't working",
  content: html`<p>
    The trip is no longer shared, or part of the link is missing. Ask whoever sent it for a new one.
  </p>`,
};

function renderShape(trip: Itinerary): Html | null {
  const points = fitShape(rebuildIfNeeded(trip).geometry ?? [], SHAPE_WIDTH, SHAPE_HEIGHT);
  if (points.length === 0) return null;
  const ends = [points[0], points[points.length - 1]];
  return html`<svg class="route" viewBox="0 0 ${SHAPE_WIDTH} ${SHAPE_HEIGHT}" aria-hidden="true">
    <polyline points="${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)} `)}" />
    ${ends.map(({ x, y }) => html`<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="4" />`)}
  </svg>`;
}

function listFacts(trip: Itinerary): string[] {
  const parts = trip.startDate ? [`Starts ${formatDate(trip.startDate)}`] : [];
  if (trip.totalKm > 0) {
    const prefix = hasEstimatedLeg(trip) ? "About " : "";
    parts.push(prefix + formatKm(trip.totalKm), `${formatDuration(trip.totalMin)} of driving`);
  }
  return parts;
}

function renderStop({ label, nights }: ItineraryStop): Html {
  const stay = nights > 0 ? formatCount(nights, "night") : null;
  return html`<li><strong>${label}</strong> <span class="muted">${stay}</span></li>`;
}

function renderSharedTripPage(trip: Itinerary, token: string): Page {
  const listedStops = trip.stops.slice(0, MAX_LISTED_STOP_COUNT);
  const unlistedCount = trip.stops.length - listedStops.length;
  const moreStops = unlistedCount > 0 ? `And ${formatCount(unlistedCount, "more stop")}. ` : null;
  return {
    title: trip.title,
    content: html`<p class="facts">${listFacts(trip).map((fact) => html`<span>${fact}</span>`)}</p>
      ${renderShape(trip)} ${renderOpenAppButton({ kind: "sharedTrip", value: token })}
      <ol class="stops">
        ${listedStops.map(renderStop)}
      </ol>
      <p class="muted">
        ${moreStops}Open it in the app for the map and arrival times, and to follow along without
        signal. Installing the app first? Tap this link again afterwards.
      </p>`,
  };
}

export async function handleSharedTripPage(request: Request, response: Response): Promise<void> {
  const token = shareTokenSchema.safeParse(request.params.token).data;
  const header = token && (await findSharedItinerary(getAdminFirestore(), token));
  const shared = header && (await readSharedItinerary(header));
  sendPage(response, shared ? renderSharedTripPage(shared.itinerary, token) : LINK_ENDED_PAGE);
}
