const { version } = require("./package.json");

const IDENTIFIER = "uk.tercet.app";
const LIGHT_BACKGROUND = "#F6F7FC";
const DARK_BACKGROUND = "#0F1728";

/** `rootPath` leads from the Expo project, such as dev/, to this directory. */
module.exports = ({ rootPath = "." }) => ({
  name: "Tercet",
  slug: "tercet",
  scheme: "tercet",
  version,
  icon: `${rootPath}/src/assets/icon.png`,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${rootPath}/src/assets/adaptive-icon.png`,
      backgroundColor: LIGHT_BACKGROUND,
    },
  },
  web: { lang: "en-GB", favicon: `${rootPath}/src/assets/favicon.png` },
  plugins: [
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: `${rootPath}/src/assets/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Tercet uses your location to find the nearest postcode and, if you turn on live location, to show AMHPs how far away you are while you are available.",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        motionUsagePermission: false,
      },
    ],
  ],
});
