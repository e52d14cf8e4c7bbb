const DEV_API_PORT = 4000;

/** The dev API runs on the machine that serves the bundle. `bundleHost` may carry a port. */
export function getDevApiUrl(bundleHost: string): string {
  return `http://${bundleHost.replace(/:\d+$/, '')}:${DEV_API_PORT}`;
}
