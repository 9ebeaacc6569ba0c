jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "fr", regionCode: "FR" }],
  getCalendars: () => [{ timeZone: "Europe/Paris" }],
}));
jest.mock("expo-crypto", () => ({
  getRandomValues: (array) =>
    jest.requireActual("node:crypto").randomFillSync(array),
}));
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "device-token" })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
const mockView = (testID) =>
  function NativeView({ ref, ...props }) {
    const { View } = jest.requireActual("react-native");
    return jest
      .requireActual("react")
      .createElement(View, { testID, ...props });
  };
jest.mock("expo-video", () => ({
  useVideoPlayer: (url) => ({ url, play() {} }),
  VideoView: mockView("video"),
}));
jest.mock("react-native-webview", () => ({ WebView: mockView("web-view") }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: mockView("map"),
  Marker: mockView("marker"),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
