const path = require("node:path");

// Absolute, because the development project in dev/app shares this file.
const asset = (name) => path.join(__dirname, "assets", name);
const fr = require("./assets/locales/fr.json");
const en = require("./assets/locales/en.json");
const palette = require("./presentation/theme/palette.json");

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Somogo",
  slug: "somogo",
  scheme: "somogo",
  version: require("./package.json").version,
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: palette.page,
  icon: asset("images/icon.png"),
  locales: { fr, en },
  ios: {
    bundleIdentifier: "com.somogo.app",
    infoPlist: {
      CFBundleDevelopmentRegion: "fr",
      ITSAppUsesNonExemptEncryption: false,
    },
  },
  android: {
    package: "com.somogo.app",
    allowBackup: false,
    // Libraries add these, but files come through the system's pickers and nothing is scheduled.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: asset("images/adaptive-icon.png"),
      backgroundColor: palette.brand,
    },
  },
  web: {
    output: "single",
    lang: "fr",
    themeColor: palette.header,
    favicon: asset("images/favicon.png"),
  },
  extra: {
    hasMapKey: {
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: asset("images/logo.png"),
        imageWidth: 120,
        backgroundColor: palette.page,
      },
    ],
    ["expo-localization", { supportedLocales: ["fr", "en"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: fr.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      { icon: asset("images/adaptive-icon.png"), color: palette.brand },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: fr.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};
