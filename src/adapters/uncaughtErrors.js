/**
 * In a release, React Native logs the text of an error in a tap handler or timer
 * and then ends the process, and monitoring with it. A debug build keeps its red box.
 */
export function catchUncaughtErrors(listener) {
  if (!__DEV__) {
    ErrorUtils.setGlobalHandler(listener);
  }
}
