import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { Toast, type ToastContent } from "../components/Common/Toast";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

interface ToastControls {
  /** Shows `content`, replacing the visible toast. */
  showToast: (content: ToastContent) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const [content, setContent] = useState<ToastContent | null>(null);
  const controls = useMemo(() => ({ showToast: setContent }), []);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const durationMs = content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={controls}>
      {children}
      {content && <Toast key={content.message} {...content} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) throw new Error("useToast requires a ToastProvider ancestor.");
  return controls;
}
