import type { StopDraft } from "../../domain/itinerary/createItinerary";

export const TOWNS = {
  adelaide: { label: "Adelaide", lat: -34.928, lng: 138.6 },
  aliceSprings: { label: "Alice Springs", lat: -23.698, lng: 133.881 },
  cooberPedy: { label: "Coober Pedy", lat: -29.013, lng: 134.754 },
  curtinSprings: { label: "Curtin Springs", lat: -25.314, lng: 131.757 },
  derby: { label: "Derby", lat: -17.305, lng: 123.635 },
  erldunda: { label: "Erldunda", lat: -25.1979, lng: 133.2008 },
  hallsCreek: { label: "Halls Creek", lat: -18.225, lng: 127.668 },
  hawker: { label: "Hawker", lat: -31.889, lng: 138.42 },
  kingsCanyon: { label: "Kings Canyon", lat: -24.2515, lng: 131.5113 },
  kununurra: { label: "Kununurra", lat: -15.773, lng: 128.739 },
  marla: { label: "Marla", lat: -27.303, lng: 133.622 },
  marree: { label: "Marree", lat: -29.648, lng: 138.064 },
  oodnadatta: { label: "Oodnadatta", lat: -27.547, lng: 135.447 },
  williamCreek: { label: "William Creek", lat: -28.907, lng: 136.339 },
  yuendumu: { label: "Yuendumu", lat: -22.2546, lng: 131.7953 },
  yulara: { label: "Yulara", lat: -25.241, lng: 130.987 },
} satisfies Record<string, StopDraft>;
