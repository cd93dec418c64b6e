import { FREE_ITINERARY_LIMIT, FREE_OFFLINE_REGION_LIMIT } from "../../../domain/limits";
import { readSetting } from "../common/readSetting";
import { html, type Html } from "./html";
import type { Page } from "./page";

function renderSupportLink(): Html {
  const address = readSetting("SUPPORT_EMAIL");
  return html`<a href="mailto:${address}">${address}</a>`;
}

export function renderPrivacyPage(): Page {
  return {
    title: "Privacy",
    content: html`<p>Saltbush shows no advertising and builds no advertising profile.</p>
      <h2>Kept on your phone only</h2>
      <p>Journal photos, downloads, and your progress along a trip.</p>
      <h2>Kept with your account</h2>
      <ul>
        <li>Your e-mail address, the name that you give, and how you sign in.</li>
        <li>Your trips, journal notes, checklists and vehicle details, as a backup.</li>
        <li>Your subscription status, referral code, badges and the day you last used the app.</li>
        <li>
          If you joined with a referral code, a count of the days you use the app, up to 30. The
          friend who referred you sees the count, without your name.
        </li>
      </ul>
      <p>
        Stops, searches, the position that you search near and the places that you ask a forecast
        for go to our server to be answered. Anyone with the link to a trip that you share can see
        its plan until you stop sharing.
      </p>
      <h2>Who else handles it</h2>
      <ul>
        <li>Google Firebase runs sign-in, our server and our database, and logs IP addresses.</li>
        <li>Our mail provider delivers your sign-in e-mails.</li>
        <li>
          Mapbox supplies the maps, so it learns which areas your phone loads. It also collects
          usage and location data, unless you opt out under the map's information button.
        </li>
        <li>A weather provider, where one is connected, receives each forecast's location.</li>
        <li>Sentry receives crash reports.</li>
      </ul>
      <h2>Your choices</h2>
      <p>
        You can plan without an account, and delete your account in Profile at any time. For a copy
        of your data, a correction or a complaint, write to ${renderSupportLink()}.
      </p>`,
  };
}

export function renderTermsPage(): Page {
  return {
    title: "Terms of use",
    content: html`<h2>A planning aid, not a guarantee</h2>
      <p>
        Distances, times, road surfaces, fuel stops and services come from public data and can be
        wrong or out of date. Roads close and roadhouses run dry. Check with the road authority and
        ring ahead, and carry spare water, fuel and a way to call for help.
      </p>
      <p>Saltbush cannot call for help or tell anyone where you are. In an emergency, call 000.</p>
      <h2>Driving and access</h2>
      <p>
        Don't handle your phone while driving. A road on the map is not permission to use it: some
        cross private or Aboriginal land and need a permit.
      </p>
      <h2>Free and Premium</h2>
      <p>
        A free account holds ${FREE_ITINERARY_LIMIT} trips and ${FREE_OFFLINE_REGION_LIMIT} offline
        download. If Premium ends, everything that you saved or downloaded stays usable.
      </p>
      <h2>Your content</h2>
      <p>
        Your trips, notes and photos are yours. Nothing here limits your rights under the Australian
        Consumer Law. Questions go to ${renderSupportLink()}.
      </p>`,
  };
}

export function renderDeleteAccountPage(): Page {
  return {
    title: "Delete your account",
    content: html`<ol>
        <li>Open Saltbush and sign in.</li>
        <li>Go to <strong>Profile</strong> and tap <strong>Delete account</strong>.</li>
      </ol>
      <p>
        No longer have the app? Write to ${renderSupportLink()} from the address that you sign in
        with, and ask us to delete the account.
      </p>
      <h2>What is deleted</h2>
      <p>
        Your sign-in, profile, trips, shared links, journal, checklists, vehicle and referral code.
        This can't be undone.
      </p>
      <h2>What stays</h2>
      <p>
        A badge that a friend earned by referring you, copies of a shared trip on your companions'
        phones, and server logs until they expire.
      </p>`,
  };
}
