import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { AccessibilityInfo } from "react-native";

import { Toast, type ToastContent } from "../components/Common/Toast";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

interface ToastControls {
  /** Shows `content`, replacing the visible toast. */
  showToast: (content: ToastContent) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

interface ToastOutletState {
  content: ToastContent | null;
  /** The outlets inside open modal windows, in opening order. */
  modalOutletIds: string[];
  setModalOutletIds: Dispatch<SetStateAction<string[]>>;
  dismissToast: () => void;
}

const ToastOutletContext = createContext<ToastOutletState | null>(null);

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const [content, setContent] = useState<ToastContent | null>(null);
  const [modalOutletIds, setModalOutletIds] = useState<string[]>([]);
  const controls = useMemo(() => ({ showToast: setContent }), []);

  const dismissToast = () => setContent(null);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={controls}>
      <ToastOutletContext value={{ content, modalOutletIds, setModalOutletIds, dismissToast }}>
        {children}
      </ToastOutletContext>
      {content && modalOutletIds.length === 0 && (
        <Toast key={content.message} {...content} edge="bottom" onDismiss={dismissToast} />
      )}
    </ToastContext>
  );
}

/** A modal window covers the root view, so the newest one shows the toast in its place. */
export function ModalToastOutlet() {
  const outletId = useId();
  const state = useContext(ToastOutletContext);
  const setModalOutletIds = state?.setModalOutletIds;
  useEffect(() => {
    setModalOutletIds?.((ids) => [...ids, outletId]);
    return () => setModalOutletIds?.((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setModalOutletIds]);

  if (!state?.content || state.modalOutletIds.at(-1) !== outletId) return null;
  return <Toast {...state.content} edge="top" onDismiss={state.dismissToast} />;
}

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error("useToast requires a ToastProvider ancestor.");
  return controls;
}
