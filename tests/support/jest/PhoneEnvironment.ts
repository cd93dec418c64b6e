import ReactNativeEnvironment from "@react-native/jest-preset/jest/react-native-env";
import { EMULATOR_ENVIRONMENT } from "../../../dev/stack/settings";

/**
 * Lets a React Native test load the Firebase Admin SDK outside its sandbox. Inside, the SDK's
 * dependencies resolve to their browser builds and cannot reach the emulator.
 */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  private readonly timers: NodeJS.Timeout[] = [];

  async setup() {
    await super.setup();
    Object.assign(process.env, EMULATOR_ENVIRONMENT);
    this.global.requireOutsideSandbox = require;
    this.global.setTimeout = (...args: Parameters<typeof setTimeout>) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  /** A killed app leaves request timeouts pending, which would delay Jest's exit. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
}
