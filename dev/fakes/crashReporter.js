/** A crash reporter that discards everything. */
export const fakeCrashReporter = {
  setUserId() {},
  recordError() {},
};
