import {
  createNavigationContainerRef,
  NavigationContainer,
  useTheme,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { act, render, renderHook } from "@testing-library/react-native";
import { isValidElement, useEffect, useState } from "react";
import { Linking } from "react-native";

import { App } from "../../App";
import { AppProviders } from "../../src/AppProviders";
import { useCurrentUser, useSession } from "../../src/hooks";
import { createServices, storedFiles } from "../../src/services";
import { createFakeLocationService } from "../fakes/fakeLocationService";
import { createFakePushService } from "../fakes/fakePushService";
import { createTestServer, createTokens } from "./testServer";

// Start-up is a chain of effects: session, cache, user, navigator, queries.
const START_UP_STEP_COUNT = 6;
const { setImmediate: waitForImmediate } = jest.requireActual(
  "node:timers/promises"
);

const Stack = createStackNavigator();

async function createTestServices(server, adapters) {
  const services = createServices({
    transport: server.transport,
    socket: server.socket,
    location: createFakeLocationService(),
    push: createFakePushService(),
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    storedFiles,
    ...adapters,
  });
  const accessToken = await services.session.getAccessToken();
  if (server.isSignedIn && !accessToken) {
    await services.session.start(createTokens(server.user.id));
  }
  return services;
}

async function finishStartUp() {
  for (let step = 0; step < START_UP_STEP_COUNT; step += 1) {
    await act(() => waitForImmediate());
  }
}

/** Withholds `children` until the user has loaded, as the root navigator does. */
function CurrentUserBoundary({ children }) {
  const { userId } = useSession();
  return useCurrentUser() || !userId ? children : null;
}

const EmptyScreen = () => null;

/** A stack of one screen, which adds an empty one for each route opened from it. */
function SingleScreenNavigator({ navigation, name, component, params }) {
  const [actions, setActions] = useState([]);
  const otherNames = new Set(actions.map(({ payload }) => payload.name));

  useEffect(() => {
    if (actions.length) navigation.dispatch(actions.at(-1));
  }, [actions, navigation]);

  function addScreen(action) {
    const routeName = action.payload?.name;
    if (routeName && !otherNames.has(routeName))
      setActions([...actions, action]);
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={useTheme()}
      onUnhandledAction={addScreen}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: "none" }}
      >
        <Stack.Screen
          name={name}
          component={component}
          initialParams={params}
        />
        {[...otherNames].map((otherName) => (
          <Stack.Screen
            key={otherName}
            name={otherName}
            component={EmptyScreen}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Renders a screen component, or an element, inside the app's providers. */
export async function renderScreen(
  screen,
  {
    server = createTestServer(),
    services: adapters,
    name = "Test",
    params,
  } = {}
) {
  const services = await createTestServices(server, adapters);
  const navigation = createNavigationContainerRef();
  const component = isValidElement(screen) ? () => screen : screen;
  const view = await render(
    <AppProviders services={services}>
      <CurrentUserBoundary>
        <SingleScreenNavigator {...{ navigation, name, component, params }} />
      </CurrentUserBoundary>
    </AppProviders>
  );
  await finishStartUp();
  return { ...view, navigation, server, services };
}

/** Renders the whole app, launched by a link to `path` if one is given. */
export async function renderApp({
  server = createTestServer(),
  services: adapters,
  path,
} = {}) {
  Linking.getInitialURL.mockResolvedValue(path ? `tercet://${path}` : null);
  const services = await createTestServices(server, adapters);
  const view = await render(<App services={services} />);
  await finishStartUp();
  return { ...view, server, services };
}

/** Renders a hook inside the app's providers. */
export async function renderAppHook(
  useHook,
  { server = createTestServer(), services: adapters } = {}
) {
  const services = await createTestServices(server, adapters);
  const wrapper = ({ children }) => (
    <AppProviders services={services}>
      <CurrentUserBoundary>{children}</CurrentUserBoundary>
    </AppProviders>
  );
  const view = await renderHook(useHook, { wrapper });
  await finishStartUp();
  return { ...view, server, services };
}
