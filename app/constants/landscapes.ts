import type { LandscapeKind as RouteLandscapeKind } from "../../domain/schemas/curatedRoute";
import { LANDSCAPE_SHAPES } from "./landscapeShapes";

interface LandscapeLayer {
  path: string;
  /** One colour, or the top and bottom colours of a vertical gradient. */
  fill: string | [string, string];
  opacity?: number;
  transform?: string;
}

interface LandscapeScene {
  width: number;
  height: number;
  /** Evenly spaced gradient stops, from the top of the picture to `horizonY`. */
  sky: string[];
  horizonY: number;
  sun: { x: number; y: number; radius: number; color: string };
  /** Drawn in order, from the most distant. */
  layers: LandscapeLayer[];
}

export type LandscapeKind = RouteLandscapeKind | "night";

type Placement = [x: number, y: number, scale: number];

function repeatShape(
  shape: keyof typeof LANDSCAPE_SHAPES,
  fill: string,
  placements: Placement[],
  opacity = 1,
): LandscapeLayer[] {
  return placements.map(([x, y, scale]) => ({
    path: LANDSCAPE_SHAPES[shape],
    fill,
    opacity,
    transform: `translate(${x} ${y}) scale(${scale})`,
  }));
}

const CARD_SIZE = { width: 400, height: 240 };

// prettier-ignore
export const LANDSCAPES: Record<LandscapeKind, LandscapeScene> = {
  dunes: {
    ...CARD_SIZE, horizonY: 125, sky: ["#5FA3C0", "#AFCFCB", "#F8DDB0"],
    sun: { x: 172, y: 70, radius: 18, color: "#FFF7DC" },
    layers: [
      ...repeatShape("cloud", "#FFFFFF", [[70, 84, 1], [262, 98, 0.7]], 0.4),
      { path: "M0 116C50 104 90 106 140 116S250 104 300 108 370 120 400 114V240H0Z", fill: "#EDB27C" },
      { path: "M0 146C80 140 170 124 246 104C290 118 350 134 400 136V240H0Z", fill: ["#EC9551", "#D06A2F"] },
      { path: "M246 104C236 124 290 140 268 176L400 190V136C350 134 290 118 246 104Z", fill: "#B9532A" },
      { path: "M0 150C40 144 72 134 104 124C170 152 280 184 400 172V240H0Z", fill: ["#D96F33", "#A94420"] },
      { path: "M104 124C118 150 58 170 84 214H0V150C40 144 72 134 104 124Z", fill: "#963A1E" },
      { path: "M0 204C90 186 170 214 250 204S360 186 400 192V240H0Z", fill: ["#7F2F18", "#5A2012"] },
      ...repeatShape("spinifex", "#5A2012", [[300, 200, 1], [326, 196, 0.7], [368, 193, 1.2], [150, 204, 0.8]]),
    ],
  },
  ranges: {
    ...CARD_SIZE, horizonY: 140, sky: ["#F4C578", "#F3A063", "#E87A55"],
    sun: { x: 190, y: 72, radius: 22, color: "#FFF1C9" },
    layers: [
      ...repeatShape("bird", "#8E4034", [[128, 60, 0.9], [144, 50, 0.7]], 0.8),
      { path: "M0 122L30 112 52 116 78 104 120 120 170 112 214 122 262 108 300 116 350 102 400 114V240H0Z", fill: "#DE8062" },
      { path: "M0 142L62 134 88 120 94 98 102 94 150 96 156 102 160 120 190 136 228 134 244 122 249 108 256 105 310 107 316 124 350 138 400 134V240H0Z", fill: ["#C75F48", "#B04B3C"] },
      { path: "M94 98L102 94 112 94 108 122 92 146 62 134 88 120ZM249 108L256 105 266 105 262 126 250 144 228 134 244 122Z", fill: "#A34438" },
      { path: "M0 150L18 132 56 130 64 148 120 164 168 158 178 142 226 140 234 158 290 168 336 156 346 140 400 138V240H0Z", fill: ["#963C35", "#7C2F2E"] },
      { path: "M0 184C70 170 130 182 200 190S330 180 400 172V240H0Z", fill: "#66272A" },
      { path: "M0 214C80 200 150 206 220 214S350 210 400 202V240H0Z", fill: "#411C24" },
      ...repeatShape("gum", "#411C24", [[282, 216, 1], [352, 210, 1.4]]),
    ],
  },
  gorge: {
    ...CARD_SIZE, horizonY: 140, sky: ["#3F8DBA", "#93C6D2", "#F6E3BC"],
    sun: { x: 192, y: 72, radius: 14, color: "#FFFBEA" },
    layers: [
      { path: "M120 150V104L160 100 172 106 180 128 204 136 222 126 230 102 290 96V150Z", fill: "#DDA07A" },
      { path: "M0 144H400V240H0Z", fill: ["#6FBDB8", "#14545F"] },
      { path: "M0 70L96 72 134 80 140 104 152 110 156 138 172 152 0 176Z", fill: ["#D9803F", "#A94E29"] },
      { path: "M400 84L300 88 262 94 258 114 246 122 244 142 228 154 400 180Z", fill: ["#BC5D31", "#8A3A22"] },
      { path: "M60 92L137 95 138 98 60 96ZM70 120L153 122 154 125 70 125ZM340 108L259 110 258 113 340 113ZM340 134L245 133 245 136 340 139Z", fill: "#6E2A18", opacity: 0.3 },
      { path: "M172 152L150 180 100 214 0 220V170ZM228 154L256 184 310 216 400 220V176Z", fill: "#173F47", opacity: 0.45 },
      { path: "M186 156h34v2h-34ZM176 168h52v2h-52ZM192 182h30v2h-30ZM168 198h58v2h-58Z", fill: "#E9F7F0", opacity: 0.5 },
      { path: "M0 44L48 48 70 58 74 96 90 106 94 150 108 164 112 196 138 218 146 240H0Z", fill: ["#9C4223", "#431C14"] },
      { path: "M400 100L346 104 330 112 326 146 308 158 304 196 278 220 272 240H400Z", fill: ["#7E321D", "#3A1812"] },
      ...repeatShape("gum", "#41482A", [[112, 77, 0.5], [372, 104, 0.5]]),
    ],
  },
  savannah: {
    ...CARD_SIZE, horizonY: 140, sky: ["#8E3F52", "#E2693F", "#FBC25B"],
    sun: { x: 176, y: 112, radius: 34, color: "#FFE9A8" },
    layers: [
      ...repeatShape("cloud", "#FBB06B", [[84, 76, 1.2], [236, 56, 0.8]], 0.45),
      { path: "M0 128L40 120H104L120 132 230 136 300 126 312 118H380L400 124V240H0Z", fill: "#C9683A" },
      { path: "M0 144C120 136 260 146 400 138V240H0Z", fill: ["#B9772F", "#7A4420"] },
      ...repeatShape("gum", "#7C3F20", [[44, 144, 0.5], [104, 142, 0.35], [340, 142, 0.45]]),
      { path: "M0 186C110 176 220 168 400 176V240H0Z", fill: ["#55301A", "#351C12"] },
      ...repeatShape("boab", "#3A1E13", [[262, 175, 1.9]]),
      ...repeatShape("termiteMound", "#472615", [[334, 177, 1], [352, 177, 0.6], [130, 179, 0.7]]),
      ...repeatShape("bird", "#5C2A26", [[124, 58, 0.8], [140, 66, 0.6], [110, 68, 0.5]]),
    ],
  },
  plain: {
    ...CARD_SIZE, horizonY: 122, sky: ["#4B86C0", "#9CC4E0", "#F4E8D2"],
    sun: { x: 140, y: 66, radius: 14, color: "#FFFDF2" },
    layers: [
      ...repeatShape("cloud", "#FFFFFF", [[196, 44, 0.8], [64, 94, 0.9], [176, 102, 0.5], [350, 104, 0.7]], 0.7),
      { path: "M10 122L30 116H78L92 122ZM300 122L322 118H372L390 122Z", fill: "#B7A5A6" },
      { path: "M0 121H400V240H0Z", fill: ["#DDB377", "#8F4E27"] },
      { path: "M0 134C60 130 130 134 180 131L168 140C110 143 50 139 0 144ZM222 134C290 131 350 136 400 133V146C340 148 290 142 236 144Z", fill: "#9C9560", opacity: 0.55 },
      { path: "M198 121H202L316 240H84Z", fill: ["#E0A46C", "#B4642F"] },
      { path: "M199 121H201L276 240H124Z", fill: ["#D9773C", "#A43C1A"] },
      { path: "M199.6 121L158 240H176ZM200.4 121L224 240H242Z", fill: "#7E2C14", opacity: 0.35 },
      ...repeatShape("windmill", "#4A3527", [[300, 158, 1.2]]),
      ...repeatShape("spinifex", "#66633A", [[120, 156, 0.6], [60, 172, 0.9], [336, 178, 1], [366, 158, 0.6], [22, 154, 0.5]]),
    ],
  },
  coast: {
    ...CARD_SIZE, horizonY: 112, sky: ["#6C9FCB", "#C3CFDD", "#FBDCC0"],
    sun: { x: 196, y: 70, radius: 17, color: "#FFF6E0" },
    layers: [
      { path: "M0 110H400V240H0Z", fill: ["#62B1BE", "#124E6B"] },
      { path: "M186 114h26v2h-26ZM190 122h32v2h-32ZM186 131h22v2h-22Z", fill: "#FFF3DA", opacity: 0.7 },
      { path: "M0 88L130 92 168 98 174 116 188 122 0 134Z", fill: "#C9A081" },
      { path: "M0 132L186 121C150 132 196 142 168 158S220 200 190 240H0Z", fill: "#F2F7F2", opacity: 0.75 },
      { path: "M0 132L176 121C138 132 178 142 152 158S196 200 164 240H0Z", fill: ["#EBCB9A", "#B98A58"] },
      { path: "M0 78L84 82 118 90 122 116 132 126 134 150 110 166 116 200 96 240H0Z", fill: ["#D9964F", "#6F3D22"] },
      { path: "M0 72C40 70 92 76 118 90 80 88 40 88 0 92Z", fill: "#55733F" },
      { path: "M0 108L121 110V113L0 113ZM0 136L133 134V138L0 142Z", fill: "#6F3D22", opacity: 0.25 },
      { path: "M246 160C262 154 300 154 312 160 296 166 262 166 246 160ZM312 139C324 135 346 135 354 139 344 143 322 143 312 139Z", fill: "#F2F7F2", opacity: 0.8 },
      { path: "M262 160L266 132 270 126 272 104 284 101 289 124 294 134 296 160ZM324 139L327 120 332 112 339 114 343 139Z", fill: ["#DDA05C", "#8C5430"] },
      ...repeatShape("bird", "#FFFFFF", [[132, 54, 1], [152, 44, 0.7]]),
    ],
  },
  forest: {
    ...CARD_SIZE, horizonY: 130, sky: ["#7FB2B4", "#C7DCCB", "#F5EDCD"],
    sun: { x: 146, y: 68, radius: 17, color: "#FFFCE8" },
    layers: [
      { path: "M0 118L60 98 104 110 160 100 196 72 206 80 216 66 228 84 246 78 276 104 330 96 400 116V240H0Z", fill: ["#7B9FAE", "#C4DAD0"] },
      { path: "M0 122C50 104 100 118 160 132S290 108 400 124V240H0Z", fill: ["#548A80", "#A9C9B6"] },
      { path: "M0 160C70 150 130 140 200 150S330 138 400 132V240H0Z", fill: ["#336B58", "#5F957B"] },
      ...repeatShape("gum", "#336B58", [[116, 150, 0.6], [142, 150, 0.75], [250, 154, 0.6], [278, 151, 0.8], [304, 146, 0.6]]),
      { path: "M0 176C80 168 150 196 230 192S350 168 400 170V240H0Z", fill: ["#1D4A3C", "#102C25"] },
      ...repeatShape("gum", "#1A4235", [[30, 178, 2.1], [82, 182, 1.4]]),
      ...repeatShape("treeFern", "#163A2F", [[300, 188, 1.1], [360, 178, 1.6]]),
    ],
  },
  night: {
    width: 400, height: 860, horizonY: 480, sky: ["#14122B", "#2E1E3E", "#592B45", "#A04A42"],
    sun: { x: 196, y: 392, radius: 32, color: "#F9DCA6" },
    layers: [
      ...repeatShape("star", "#FFF3DC", [[330, 78, 2], [306, 116, 1.8], [356, 108, 1.6], [334, 160, 2.2], [344, 130, 1]]),
      ...repeatShape("star", "#FFF3DC", [[40, 90, 1], [92, 60, 0.8], [70, 170, 1.2], [150, 84, 0.9], [240, 56, 1], [24, 250, 0.8], [376, 232, 0.9], [110, 130, 0.7]], 0.6),
      { path: "M0 440L70 428 150 440 200 420 260 432 340 418 400 430V860H0Z", fill: "#73384A" },
      { path: "M0 436L30 420 42 372 52 366 116 364 124 372 132 424 176 456 226 452 250 432 258 396 268 392 330 394 338 402 344 436 400 458V860H0Z", fill: ["#55304C", "#3A2340"] },
      { path: "M0 520L52 508 76 492 84 468 160 464 168 472 176 506 250 534 316 520 336 498 400 494V860H0Z", fill: ["#38223F", "#241830"] },
      { path: "M0 586C90 560 170 580 250 590S360 578 400 568V860H0Z", fill: ["#251932", "#1A1426"] },
      ...repeatShape("gum", "#251932", [[330, 588, 1.7]]),
    ],
  },
};
