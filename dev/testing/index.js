export { setIsOffline, setWindowWidth } from "./device";
export { renderApp, renderAppHook, renderScreen } from "./render";
export { createId, createTestServer, createTokens } from "./testServer";
