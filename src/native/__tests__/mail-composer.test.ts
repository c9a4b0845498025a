import { createMailComposer } from "../mail-composer";
import { buildNativeError, setPlatform } from "./mocks/platform";
import { resetShareModule, shareModule } from "./mocks/share";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("./mocks/file-system"),
);
jest.mock("react-native-share", () =>
  jest.requireActual("./mocks/share").loadShareLibrary(),
);

const DRAFT = {
  recipient: "ana@example.com",
  subject: "Your report",
  body: "",
  attachment: {
    location: { root: "cache", path: "reports/Ana Lima.pdf" },
    mimeType: "application/pdf",
  },
} as const;
const EXPECTED_OPTIONS = {
  email: "ana@example.com",
  subject: "Your report",
  message: "",
  url: "file:///app%20data/Caches/aplomb/reports/Ana%20Lima.pdf",
  type: "application/pdf",
};

beforeEach(resetShareModule);

describe("on ios", () => {
  beforeEach(() => setPlatform("ios"));

  test("opens the Mail composer, naming the attachment without its extension", async () => {
    expect(await createMailComposer().composeMail(DRAFT)).toBe("opened");
    expect(shareModule.shareSingle.mock.calls).toMatchObject([
      [{ ...EXPECTED_OPTIONS, social: "email", filename: "Ana Lima" }],
    ]);
  });

  test("reports a missing Mail account", async () => {
    shareModule.shareSingle.mockRejectedValue(buildNativeError("com.rnshare"));

    expect(await createMailComposer().composeMail(DRAFT)).toBe(
      "no-mail-account",
    );
  });

  test("rejects when the attachment cannot be read", async () => {
    shareModule.shareSingle.mockRejectedValue(buildNativeError("no data"));

    await expect(createMailComposer().composeMail(DRAFT)).rejects.toThrow(
      "no data",
    );
  });
});

describe("on android", () => {
  beforeEach(() => setPlatform("android"));

  test("opens Gmail when it is installed", async () => {
    expect(await createMailComposer().composeMail(DRAFT)).toBe("opened");
    expect(shareModule.shareSingle.mock.calls).toMatchObject([
      [{ ...EXPECTED_OPTIONS, social: "email" }],
    ]);
    expect(shareModule.open).not.toHaveBeenCalled();
  });

  test("opens the chooser with the recipient when Gmail is absent", async () => {
    shareModule.isPackageInstalled.mockResolvedValue(false);

    expect(await createMailComposer().composeMail(DRAFT)).toBe("opened");
    expect(shareModule.open.mock.calls).toMatchObject([[EXPECTED_OPTIONS]]);
    expect(shareModule.shareSingle).not.toHaveBeenCalled();
  });

  test("opens the chooser when Gmail is disabled", async () => {
    shareModule.shareSingle.mockRejectedValue(buildNativeError("EUNSPECIFIED"));

    await createMailComposer().composeMail(DRAFT);

    expect(shareModule.open.mock.calls).toMatchObject([[EXPECTED_OPTIONS]]);
  });

  test("resolves when the user cancels the chooser", async () => {
    shareModule.isPackageInstalled.mockResolvedValue(false);
    shareModule.open.mockResolvedValue({ success: false });

    expect(await createMailComposer().composeMail(DRAFT)).toBe("opened");
  });
});
