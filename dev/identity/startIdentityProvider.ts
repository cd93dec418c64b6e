import express, { type Request, type Response } from "express";
import { exportJWK, generateKeyPair, SignJWT } from "jose";
import { once } from "node:events";
import { generateToken, hashText } from "../../functions/src/common/tokens";
import { html } from "../../functions/src/links/html";

type FormFields = Record<string, string>;

/** An approved authorization request. `claims` overrides the ID token's claims, for tests. */
interface Approval {
  parameters: FormFields;
  email: string;
  claims: object;
}

function renderHiddenFields(parameters: FormFields) {
  return Object.entries(parameters).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

function renderConsentPage(provider: string, parameters: FormFields) {
  return html`<meta name="viewport" content="width=device-width" />
    <form method="post" action="approve" style="font: 18px/2 system-ui; padding: 24px">
      <h1>Stand-in for ${provider}</h1>
      ${renderHiddenFields(parameters)}
      <label>E-mail <input name="email" type="email" required /></label>
      <button>Sign in</button>
      <button name="cancel" value="true" formnovalidate>Cancel</button>
    </form>`;
}

/** Returns to the client by the requested response mode: a redirect, or a form that posts itself. */
function sendReply(response: Response, parameters: FormFields, reply: FormFields) {
  if (parameters.response_mode !== "form_post") {
    return response.redirect(`${parameters.redirect_uri}?${new URLSearchParams(reply)}`);
  }
  const form = html`<body onload="document.forms[0].submit()">
    <form method="post" action="${parameters.redirect_uri}">${renderHiddenFields(reply)}</form>
  </body>`;
  response.send(form.markup);
}

/**
 * An OpenID Connect provider that stands in for Apple (under /apple) and Google (under /google)
 * and signs in any address. It checks the client id, the redirect URI and PKCE, not the secret.
 */
export async function startIdentityProvider(options: {
  bindHost: string;
  publicHost: string;
  port: number;
}) {
  const { privateKey, publicKey } = await generateKeyPair("RS256");
  const keyId = generateToken();
  const keys = [{ ...(await exportJWK(publicKey)), kid: keyId, alg: "RS256" }];
  const approvalsByCode = new Map<string, Approval>();
  const revokedTokens: string[] = [];
  const getIssuer = (provider: string) =>
    `http://${options.publicHost}:${options.port}/${provider}`;

  function approveRequest(parameters: FormFields): FormFields {
    const { state, email, cancel, claims = "{}" } = parameters;
    if (cancel) return { state, error: "access_denied" };
    const code = generateToken();
    approvalsByCode.set(code, { parameters, email, claims: JSON.parse(claims) });
    return { state, code };
  }

  async function issueTokens(request: Request<{ provider: string }>, response: Response) {
    const form: FormFields = request.body;
    const approval = approvalsByCode.get(form.code);
    approvalsByCode.delete(form.code);
    if (
      approval?.parameters.code_challenge !== hashText(form.code_verifier, "base64url") ||
      approval.parameters.client_id !== form.client_id ||
      approval.parameters.redirect_uri !== form.redirect_uri
    ) {
      response.status(400).json({ error: "invalid_grant" });
      return;
    }
    const { email, parameters, claims } = approval;
    const issuer = getIssuer(request.params.provider);
    const idToken = await new SignJWT({
      iss: issuer,
      aud: form.client_id,
      sub: hashText(issuer + email),
      email,
      email_verified: true,
      nonce: parameters.nonce,
      ...claims,
    })
      .setProtectedHeader({ alg: "RS256", kid: keyId })
      .setIssuedAt()
      .setExpirationTime("10m")
      .sign(privateKey);
    response.json({ id_token: idToken, refresh_token: `refresh:${email}` });
  }

  /** Approves without a browser, and returns where the links function then sends the browser. */
  async function completeAuthorization(request: Request, response: Response) {
    const parameters: FormFields = request.body;
    const reply = new URLSearchParams(approveRequest(parameters));
    const { redirect_uri: redirectUri, response_mode: responseMode } = parameters;
    const returned = await (responseMode === "form_post"
      ? fetch(redirectUri, { method: "POST", body: reply, redirect: "manual" })
      : fetch(`${redirectUri}?${reply}`, { redirect: "manual" }));
    response.set("Access-Control-Allow-Origin", "*").send(returned.headers.get("location"));
  }

  const server = express()
    .use(express.urlencoded())
    .get("/:provider/.well-known/openid-configuration", (request, response) => {
      const issuer = getIssuer(request.params.provider);
      response.json({
        issuer,
        authorization_endpoint: `${issuer}/authorize`,
        token_endpoint: `${issuer}/token`,
        revocation_endpoint: `${issuer}/revoke`,
        jwks_uri: `${issuer}/keys`,
      });
    })
    .get("/:provider/keys", (_request, response) => void response.json({ keys }))
    .get("/:provider/authorize", (request, response) => {
      response.send(renderConsentPage(request.params.provider, request.query as FormFields).markup);
    })
    .post("/:provider/approve", ({ body }, response) =>
      sendReply(response, body, approveRequest(body)),
    )
    .post("/:provider/authorize", completeAuthorization)
    .post("/:provider/token", issueTokens)
    .post("/:provider/revoke", (request, response) => {
      revokedTokens.push(request.body.token);
      response.end();
    })
    .get("/revoked-tokens", (_request, response) => void response.json(revokedTokens))
    .listen(options.port, options.bindHost);
  await once(server, "listening");

  return {
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
