// Native modules that jest-expo does not mock, or mocks without behaviour.
import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

jest.mock(
  "@react-native-community/netinfo",
  () => require("./nativeModules/netInfo").netInfo
);

jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn(() => []) }));

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

jest.mock("expo-crypto", () => require("./nativeModules/crypto").crypto);

jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `tercet://${path}`,
}));

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(async () => 3),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

jest.mock(
  "expo-secure-store",
  () => require("./nativeModules/secureStore").secureStore
);

jest.mock("react-native-date-picker", () => "DatePicker");

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
);

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Circle: "Circle",
  Marker: "Marker",
}));

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);

jest.mock("react-native-share", () => ({
  open: jest.fn(async () => ({ success: true })),
}));

// Jest has no UI runtime, which react-native-gesture-handler requests as it loads.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));
