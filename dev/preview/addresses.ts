/** What the app takes for its server. The name never resolves: see device/network.ts. */
export const SERVER_URL = 'https://server.vereda.test';

/** Where the preview's own origin passes requests on to the real server. */
export const PROXY_PATH = '/server';

/** Where it answers the panel. */
export const PANEL_PATH = '/controls';
