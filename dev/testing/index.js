export { openLink, setAppState, setIsOffline, setWindowWidth } from "./device";
export { fillFields, pressButton } from "./formActions";
export { renderApp, renderAppHook, renderScreen } from "./render";
export { createId, createTestServer, createTokens } from "./testServer";
export { createOutboxFixture, createWrite } from "./outboxFixture";
export { submitSignInForm } from "./signIn";
