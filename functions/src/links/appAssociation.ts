import { LINK_SEGMENTS } from "../../../domain/account/links";
import { readSetting } from "../common/readSetting";

export function buildAppleAssociation() {
  const appId = `${readSetting("APPLE_TEAM_ID")}.${readSetting("APPLICATION_ID")}`;
  const components = Object.values(LINK_SEGMENTS).map((segment) => ({ "/": `/${segment}/*` }));
  return { applinks: { details: [{ appIDs: [appId], components }] } };
}

export function buildAndroidAssociation() {
  const target = {
    namespace: "android_app",
    package_name: readSetting("APPLICATION_ID"),
    sha256_cert_fingerprints: readSetting("ANDROID_CERT_FINGERPRINTS").split(/\s*,\s*/),
  };
  return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
}
