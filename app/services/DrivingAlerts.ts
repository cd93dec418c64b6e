export interface DrivingAlert {
  title: string;
  message: string;
  /** The text to speak. Null when the voice is muted. */
  speech: string | null;
}

export interface DrivingAlerts {
  /** Shows the system dialog if it has not been answered. Resolves to whether they are allowed. */
  requestNotifications(): Promise<boolean>;
  /** Vibrates and speaks in the foreground; posts a local notification in the background. */
  announceAlert(alert: DrivingAlert): Promise<void>;
  stopSpeech(): Promise<void>;
  setScreenAwake(isAwake: boolean): Promise<void>;
}
