import { createDeviceLocale } from "../device-locale";

jest.mock("react-native-localize", () => ({
  getLocales: () => [
    { languageCode: "pt", countryCode: "BR", languageTag: "pt-BR" },
    { languageCode: "en", countryCode: "US", languageTag: "en-US" },
  ],
}));

test("returns the language tags in order of preference", () => {
  expect(createDeviceLocale().getLanguageTags()).toEqual(["pt-BR", "en-US"]);
});
