import { performance } from "node:perf_hooks";

// The React Native preset's clock is a mock that records every call.
globalThis.performance = performance;
// Reanimated detects Jest by this global when NODE_ENV is "production".
globalThis.jest = jest;
// Native in Hermes, and a slow JavaScript loop in Node 20.
globalThis.atob = (base64) => Buffer.from(base64, "base64").toString("latin1");
