const { version } = require("./package.json");

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? "uk.tercet.app";
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

const LIGHT_BACKGROUND = "#F6F7FC";
const DARK_BACKGROUND = "#0F1728";
const PRIMARY_COLOR = "#5B43E8";

const FACE_ID_PURPOSE =
  "Tercet uses Face ID to unlock the app, if you turn on the app lock.";

// Libraries and the project template declare these, but no feature uses them.
const BLOCKED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

// These plugins fail without the Firebase project's files.
const FIREBASE_PLUGINS = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  require.resolve("./plugins/withFirebaseInitialisation"),
];

/** `rootPath` leads from the Expo project, such as dev/, to this directory. */
module.exports = ({ rootPath = "." }) => ({
  name: "Tercet",
  slug: "tercet",
  scheme: "tercet",
  description:
    "Books doctors for Mental Health Act assessments, gets the forms right and tracks claims.",
  version,
  icon: `${rootPath}/src/assets/icon.png`,
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: `${rootPath}/src/assets/adaptive-icon.png`,
      backgroundColor: LIGHT_BACKGROUND,
    },
  },
  web: { lang: "en-GB", favicon: `${rootPath}/src/assets/favicon.png` },
  extra: { hasGoogleMapsApiKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    [
      "expo-build-properties",
      {
        // Before Android 10, taking a photo needs a storage permission.
        android: { minSdkVersion: 29 },
        // Firebase's Swift packages are linked even when it is not configured.
        ios: { useFrameworks: "dynamic" },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Tercet uses the camera to photograph receipts for your claims.",
        photosPermission:
          "Tercet attaches the photos that you choose to your claims, as receipts.",
        microphonePermission: false,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: FACE_ID_PURPOSE }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Tercet uses your location to find the nearest postcode and, if you turn on live location, to show AMHPs how far away you are while you are available.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: `${rootPath}/src/assets/notification-icon.png`,
        color: PRIMARY_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: FACE_ID_PURPOSE }],
    [
      "expo-splash-screen",
      {
        image: `${rootPath}/src/assets/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ...(GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST ? FIREBASE_PLUGINS : []),
  ],
});
