export const SERVER_PORT = process.env.E2E_PORT ?? 8790;

// Set both variables to test against servers that are already running.
export const APP_URL =
  process.env.E2E_APP_URL ?? `http://localhost:${SERVER_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? APP_URL;

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  smallDesktop: { width: 1024, height: 768 },
  desktop: { width: 1440, height: 900 },
};
