const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

/**
 * Calls `FirebaseApp.configure()` at launch. The plugin of
 * @react-native-firebase/app finds no insertion point in this SDK's
 * AppDelegate.swift. `mergeContents` throws if the anchor is missing.
 */
module.exports = function withFirebaseInitialisation(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "firebase-initialisation",
      src: modConfig.modResults.contents,
      newSrc: "    FirebaseApp.configure()",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
