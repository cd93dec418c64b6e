import express, { type ErrorRequestHandler, type RequestHandler } from "express";
import { logger } from "firebase-functions";
import { onRequest } from "firebase-functions/https";
import { codeSchema } from "../../../domain/account/codes";
import { LINK_SEGMENTS, PAGE_PATHS } from "../../../domain/account/links";
import { FUNCTION_OPTIONS } from "../common/defineCallable";
import { handleSharedTripPage } from "../sharing/sharedTripPage";
import { OAUTH_RETURN_PATH } from "../signIn/openIdClient";
import { buildAndroidAssociation, buildAppleAssociation } from "./appAssociation";
import { handleOAuthReturn } from "./handleOAuthReturn";
import {
  NOT_FOUND_PAGE,
  renderReferralPage,
  renderSignInPage,
  SERVER_ERROR_PAGE,
} from "./landingPages";
import { sendPage, type Page } from "./page";
import { renderDeleteAccountPage, renderPrivacyPage, renderTermsPage } from "./policyPages";

function servePage(renderPage: () => Page): RequestHandler {
  return (_request, response) => sendPage(response, renderPage());
}

/** Reads and consumes nothing, because mail scanners and link previews request these pages. */
function serveCodePage(renderPage: (code: string) => Page): RequestHandler {
  return (request, response) => {
    const code = codeSchema.safeParse(request.params.code).data;
    sendPage(response, code ? renderPage(code) : NOT_FOUND_PAGE);
  };
}

function serveJson(buildDocument: () => object): RequestHandler {
  return (_request, response) => void response.json(buildDocument());
}

const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  // Express raises a URIError for a path that is not valid percent-encoding.
  if (error instanceof URIError) return sendPage(response, NOT_FOUND_PAGE);
  logger.error("A request to the links function failed.", error);
  sendPage(response, SERVER_ERROR_PAGE);
};

const app = express()
  .disable("x-powered-by")
  .get(`/${LINK_SEGMENTS.signIn}/:code`, serveCodePage(renderSignInPage))
  .get(`/${LINK_SEGMENTS.referral}/:code`, serveCodePage(renderReferralPage))
  .get(`/${LINK_SEGMENTS.sharedTrip}/:token`, handleSharedTripPage)
  .get(OAUTH_RETURN_PATH, handleOAuthReturn)
  .post(OAUTH_RETURN_PATH, handleOAuthReturn)
  .get(PAGE_PATHS.privacy, servePage(renderPrivacyPage))
  .get(PAGE_PATHS.terms, servePage(renderTermsPage))
  .get(PAGE_PATHS.deleteAccount, servePage(renderDeleteAccountPage))
  .get("/.well-known/apple-app-site-association", serveJson(buildAppleAssociation))
  .get("/.well-known/assetlinks.json", serveJson(buildAndroidAssociation))
  .use(servePage(() => NOT_FOUND_PAGE))
  .use(handleError);

export const links = onRequest(FUNCTION_OPTIONS, app);
