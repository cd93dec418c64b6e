import type { ErrorEvent, Exception } from "@sentry/react-native";

/** The JavaScript engine writes these messages. Any other message may quote a traveller's text. */
const ENGINE_ERROR_TYPES = ["TypeError", "ReferenceError", "RangeError"];

const SENSITIVE_PATTERNS = [
  /[a-z]{2,16}:\/\/\S+/gi, // URLs
  /[^\s@]{1,64}@\S+/g, // e-mail addresses
  /-?\d+\.\d+/g, // coordinates
  /(?=[\w-]{0,64}\d)[\w-]{6,}/g, // tokens, codes and identifiers
  /"[^"]*"/g, // quoted values
];

function redactMessage(message: string): string {
  return SENSITIVE_PATTERNS.reduce((text, pattern) => text.replace(pattern, "[redacted]"), message);
}

function scrubException({
  type = "Error",
  value = "",
  stacktrace,
  mechanism,
}: Exception): Exception {
  return {
    type,
    value: ENGINE_ERROR_TYPES.includes(type) ? redactMessage(value) : "[redacted]",
    stacktrace: { frames: stacktrace?.frames?.map((frame) => ({ ...frame, vars: undefined })) },
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/**
 * Rebuilds `event` from an allowlist of fields, so that a report carries no position, e-mail
 * address, token or journal text. The stack trace identifies the fault.
 */
export function scrubCrashReport(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
