import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Bounds } from "../../domain/geo/bounds";
import type { LatLng } from "../../domain/schemas/common";
import type { LegPath } from "../../domain/schemas/leg";
import type { PlaceCategory } from "../../domain/schemas/place";

export interface MapLine {
  id: string;
  paths: readonly LegPath[];
  /** `surface` styles each span by its kind; `overview` is one thin line in the brand colour. */
  variant: "surface" | "overview";
}

export interface MapStop extends LatLng {
  id: string;
  /** The one-based number on the pin. */
  number: number;
  label: string;
}

export interface MapPlace extends LatLng {
  id: string;
  name: string;
  category: PlaceCategory;
}

interface MapPosition extends LatLng {
  /** Degrees clockwise from north; null when stationary or unknown. */
  heading: number | null;
}

/** The points at each edge of the map that other views cover. */
export type MapInsets = Partial<Record<"top" | "right" | "bottom" | "left", number>>;

/** The map moves when this changes by value. Increment `requestId` to repeat the same move. */
export type MapCamera = ({ bounds: Bounds } | { center: LatLng; zoom: number }) & {
  requestId?: number;
};

/** The map is always north-up. Memoise `lines`, `stops` and `places`. */
export interface MapViewProps {
  /** Undefined leaves the map where it is; it starts on the whole of Australia. */
  camera?: MapCamera;
  /** The camera's target and the map's logo and attribution stay clear of these. */
  insets?: MapInsets;
  /** Replaces `insets.bottom` for the logo and attribution only, so the camera does not move. */
  attributionInset?: number;
  lines?: readonly MapLine[];
  selectedLineId?: string | null;
  /** Where markers would overlap, the later ones are drawn as dots until the user zooms in. */
  stops?: readonly MapStop[];
  selectedStopId?: string | null;
  places?: readonly MapPlace[];
  position?: MapPosition | null;
  onPress?: () => void;
  onLongPress?: (point: LatLng) => void;
  onLinePress?: (lineId: string) => void;
  onStopPress?: (stopId: string) => void;
  /** Makes the pins draggable. */
  onStopDragEnd?: (stopId: string, point: LatLng) => void;
  onPlacePress?: (placeId: string) => void;
  /** Called once at the start of each pan or zoom by the user. */
  onUserGesture?: () => void;
  /** Defaults to `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

export type MapViewComponent = ComponentType<MapViewProps>;
