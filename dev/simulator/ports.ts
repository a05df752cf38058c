/** The simulator cannot listen on a Pepper's port 80 without root. */
export const SIMULATOR_GATEWAY_PORT = 8002;

export const STATUS_PAGE_PORT = 8766;

/** Takes the place of the qi port for the browser preview. */
export const TLS_BRIDGE_PORT = 9504;
