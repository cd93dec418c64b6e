import type { Request, Response } from "express";
import { z } from "zod";
import { oauthValueSchema } from "../../../domain/schemas/signIn";
import { getAdminFirestore } from "../common/firebase";
import { createAppRedirectUrl } from "../signIn/providerSignIn";
import { EXPIRED_SIGN_IN_PAGE } from "./landingPages";
import { sendPage } from "./page";

const parameterSchema = z.string().max(2_048).optional();
const replySchema = z.object({
  state: oauthValueSchema,
  code: parameterSchema,
  error: parameterSchema,
  user: parameterSchema,
});
const appleUserSchema = z.object({
  name: z.object({ firstName: z.string(), lastName: z.string() }),
});

/** Apple sends the name once, as JSON beside the code. It is optional, so bad JSON is ignored. */
function parseAppleName(user = "{}"): string {
  try {
    const { name } = appleUserSchema.parse(JSON.parse(user));
    return `${name.firstName} ${name.lastName}`.trim();
  } catch {
    return "";
  }
}

/** Google returns with a GET request and Apple with a form POST. */
export async function handleOAuthReturn(request: Request, response: Response): Promise<void> {
  const reply = replySchema.safeParse(
    request.method === "POST" ? request.body : request.query,
  ).data;
  const redirectUrl =
    reply &&
    (await createAppRedirectUrl(
      { ...reply, displayName: parseAppleName(reply.user) },
      { firestore: getAdminFirestore(), now: Date.now() },
    ));
  if (redirectUrl) response.set("Cache-Control", "no-store").redirect(303, redirectUrl);
  else sendPage(response, EXPIRED_SIGN_IN_PAGE);
}
