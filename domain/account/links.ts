import { codeSchema } from "./codes";

export const APP_SCHEME = "saltbush";
/** The only destination of an Apple or Google sign-in. No request can change it. */
export const OAUTH_REDIRECT_URL = `${APP_SCHEME}://oauth`;

/** The first path segment of each link that opens the app; the second is its code or token. */
export const LINK_SEGMENTS = { signIn: "sign-in", referral: "r", sharedTrip: "t" } as const;

export const PAGE_PATHS = {
  privacy: "/privacy",
  terms: "/terms",
  deleteAccount: "/delete-account",
} as const;

export interface AppLink {
  kind: keyof typeof LINK_SEGMENTS;
  value: string;
}

export function buildWebLink(linkOrigin: string, { kind, value }: AppLink): string {
  return `${linkOrigin}/${LINK_SEGMENTS[kind]}/${encodeURIComponent(value)}`;
}

export function buildSchemeLink(link: AppLink): string {
  return buildWebLink(`${APP_SCHEME}:/`, link);
}

/** Reads the last two path segments of a web or scheme URL. Returns null for any other URL. */
export function parseAppLink(url: string): AppLink | null {
  const [, segment, value] = /^[^?#]*\/([\w-]+)\/([\w-]+)\/?(?:[?#]|$)/.exec(url) ?? [];
  if (segment === LINK_SEGMENTS.sharedTrip) return { kind: "sharedTrip", value };
  const code = codeSchema.safeParse(value).data;
  if (!code) return null;
  if (segment === LINK_SEGMENTS.signIn) return { kind: "signIn", value: code };
  return segment === LINK_SEGMENTS.referral ? { kind: "referral", value: code } : null;
}
