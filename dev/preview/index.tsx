import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { signInWithCustomToken } from "firebase/auth";
import { App } from "../../app/App";
import { DevControlPanel } from "../controls/DevControlPanel";
import { OfflineMapsControls } from "../controls/OfflineMapsControls";
import { createPreviewServices } from "./createPreviewServices";
import { emulateFontScale } from "./emulateFontScale";

const services = createPreviewServices();
window.preview = { services };

const fontScale = Number(localStorage.getItem("fontScale") ?? 1);
if (fontScale !== 1) emulateFontScale(fontScale);

/** Browser tests skip the sign-in mail by passing an emulator token in the URL fragment. */
async function signInFromUrl(): Promise<void> {
  const customToken = new URLSearchParams(location.hash.slice(1)).get("customToken");
  if (!customToken) return;
  history.replaceState(null, "", location.pathname + location.search);
  await signInWithCustomToken(services.firebase.auth, customToken);
}

void signInFromUrl().then(() =>
  registerRootComponent(() => (
    <DevControlPanel
      services={services}
      extraControls={<OfflineMapsControls offlineMaps={services.offlineMaps} />}
    >
      <App services={services} />
    </DevControlPanel>
  )),
);
