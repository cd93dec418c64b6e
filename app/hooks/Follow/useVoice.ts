import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../Common/useSaveAttempt";

export function useVoice() {
  const { settings, services } = useRuntime();
  const attemptSave = useSaveAttempt();
  const isMuted = useStore(settings.store, (state) => state.isVoiceMuted);
  return {
    isMuted,
    toggleMuted() {
      services.drivingAlerts.stopSpeech().catch(services.reportError);
      void attemptSave(settings.updateSettings({ isVoiceMuted: !isMuted }));
    },
  };
}
