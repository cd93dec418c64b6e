import type { Response } from "express";
import { buildSchemeLink, PAGE_PATHS, type AppLink } from "../../../domain/account/links";
import { findSetting, readSetting } from "../common/readSetting";
import { html, Html } from "./html";

const STYLES = new Html(`
:root { color-scheme: light dark; --text: #1C1714; --muted: #6B625B; --card: #FFFFFF;
  --ground: #F8F5F1; --primary: #B5451B; --on-primary: #FFFFFF; --tint: #FBEDE6;
  --on-tint: #8F3412; --border: #EAE3DB }
@media (prefers-color-scheme: dark) { :root { --text: #F6F0EA; --muted: #B3A89E; --card: #1E1916;
  --ground: #161210; --primary: #F08A5D; --on-primary: #26100A; --tint: #3D2217;
  --on-tint: #FFB08A; --border: #39312B } }
body { margin: 0; background: var(--ground); color: var(--text); overflow-wrap: anywhere;
  font: 16px/1.5 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif }
header { padding-top: 40px; background: linear-gradient(#1A1426, #8A4040); color: #FFFFFF;
  text-align: center; font-size: 28px; font-weight: 700; letter-spacing: -0.5px }
header small { display: block; font-size: 14px; font-weight: 400; letter-spacing: 0 }
header svg { display: block; width: 100%; height: 120px }
main { position: relative; box-sizing: border-box; width: min(520px, 100% - 32px);
  margin: -32px auto 0; padding: 24px; border-radius: 24px; background: var(--card);
  box-shadow: 0 4px 24px rgb(28 23 20 / 12%) }
h1 { margin: 0; color: var(--primary); font-size: 24px; line-height: 1.25; letter-spacing: -0.4px }
h2 { margin: 24px 0 0; font-size: 18px }
p, ul, ol { margin: 8px 0 } ul, ol { padding-left: 20px } li { margin: 6px 0 }
a { color: var(--primary) }
.muted { color: var(--muted); font-size: 14px }
.code { margin: 16px 0; padding: 14px; border-radius: 12px; background: var(--tint);
  color: var(--on-tint); font: 700 28px/1.2 ui-monospace, Menlo, monospace; letter-spacing: 3px;
  text-align: center; user-select: all }
.button { display: block; margin: 16px 0; padding: 14px; border-radius: 12px;
  background: var(--primary); color: var(--on-primary); font-weight: 600; text-align: center;
  text-decoration: none }
.facts { display: flex; flex-wrap: wrap; gap: 6px; margin-top: 12px }
.facts span { padding: 4px 10px; border-radius: 12px; background: var(--ground); font-size: 13px;
  font-weight: 600 }
.route { display: block; box-sizing: border-box; width: 100%; margin: 16px 0; padding: 16px;
  border-radius: 16px; background: var(--tint); fill: var(--primary) }
.route polyline { fill: none; stroke: var(--primary); stroke-width: 3; stroke-linejoin: round }
.stops { padding: 0; list-style: none; counter-reset: stop }
.stops li { position: relative; margin: 0; padding: 10px 0 10px 40px;
  border-bottom: 1px solid var(--border) }
.stops li::before { content: counter(stop); counter-increment: stop; position: absolute; top: 8px;
  left: 0; width: 28px; border-radius: 50%; background: var(--primary); color: var(--on-primary);
  font-size: 12px; font-weight: 700; line-height: 28px; text-align: center }
.stops span { margin-left: 4px; white-space: nowrap }
footer { padding: 12px; text-align: center; font-size: 14px }
footer a { display: inline-block; padding: 12px 8px; color: var(--muted) }
`);

const SKYLINE = html`<svg viewBox="0 0 800 120" preserveAspectRatio="none" aria-hidden="true">
  <path fill="#55304A" d="M0 70l70-6 24-36 130-4 26 44 170 6 40-38 150-6 30 38 160-8v60H0z" />
  <path fill="#3B2440" d="M0 92l180-8 30-22 150-2 30 28 220 4 50-16 140 4v40H0z" />
</svg>`;

/** The pages run no script and load nothing. A URL may hold a code, so it is never passed on. */
const PAGE_HEADERS = {
  "Cache-Control": "no-store",
  "Content-Security-Policy":
    "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
  "X-Robots-Tag": "noindex, nofollow",
};

export interface Page {
  title: string;
  content: Html;
  /** The HTTP status; 200 by default. */
  status?: number;
}

export function sendPage(response: Response, { title, content, status = 200 }: Page): void {
  const origin = readSetting("LINK_ORIGIN");
  const document = html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta property="og:site_name" content="Saltbush" />
        <meta property="og:title" content="${title}" />
        <title>${title} · Saltbush</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header>Saltbush<small>Plan it at home. Trust it out of range.</small>${SKYLINE}</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="${origin + PAGE_PATHS.privacy}">Privacy</a>
          <a href="${origin + PAGE_PATHS.terms}">Terms</a>
          <a href="${origin + PAGE_PATHS.deleteAccount}">Delete your account</a>
        </footer>
      </body>
    </html>`;
  response.status(status).set(PAGE_HEADERS).type("html").send(document.markup);
}

/** The button that opens `link` in the app, and the store listings that are configured. */
export function renderOpenAppButton(link: AppLink): Html {
  const storeLinks = [
    { label: "App Store", url: findSetting("APP_STORE_URL") },
    { label: "Google Play", url: findSetting("PLAY_STORE_URL") },
  ].flatMap(({ label, url }) => (url ? [html` <a href="${url}">${label}</a>`] : []));
  return html`<a class="button" href="${buildSchemeLink(link)}">Open in Saltbush</a>
    ${storeLinks.length > 0 ? html`<p class="muted">Don't have the app? ${storeLinks}</p>` : null}`;
}
