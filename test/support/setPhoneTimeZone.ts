import { runInThisContext } from "node:vm";

/** Jest gives a test a copy of `process`, whose `env.TZ` has no effect on `Date` or `Intl`. */
const { env } = runInThisContext("process") as NodeJS.Process;
const machineTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setPhoneTimeZone(machineTimeZone));

/** Sets the local time zone until the end of the current test. */
export function setPhoneTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}
