import type { CDPSession, Page } from "@playwright/test";

interface Device {
  readonly viewport: { readonly width: number; readonly height: number };
  /** The heights of the status bar and the home bar. */
  readonly insets: { readonly top: number; readonly bottom: number };
}

interface Variant extends Device {
  readonly name: string;
  readonly locale: string;
  readonly colorScheme: "light" | "dark";
  readonly textScalePercent: number;
}

const SMALL_PHONE: Device = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const TABLET: Device = {
  viewport: { width: 820, height: 1180 },
  insets: { top: 24, bottom: 20 },
};

const LIGHT = {
  name: "light",
  locale: "en-GB",
  colorScheme: "light",
  textScalePercent: 100,
} as const;
const DARK = { ...LIGHT, name: "dark", colorScheme: "dark" } as const;
const LARGE_TEXT = { ...LIGHT, name: "large-text", textScalePercent: 200 };

function createVariant(
  device: Device,
  appearance: Omit<Variant, keyof Device>,
): Variant {
  const name = `${device.viewport.width}-${appearance.name}`;
  return { ...device, ...appearance, name };
}

const ALL_VARIANTS = [PHONE, SMALL_PHONE, TABLET].flatMap((device) =>
  [LIGHT, DARK, LARGE_TEXT].map((appearance) =>
    createVariant(device, appearance),
  ),
);

/** Scenarios drive the app in this variant, whichever ones they capture. */
export const DEFAULT_VARIANT = createVariant(PHONE, LIGHT);

function findVariant(selectedName: string): Variant {
  const variant = ALL_VARIANTS.find(({ name }) => name === selectedName.trim());
  if (variant !== undefined) return variant;
  const names = ALL_VARIANTS.map(({ name }) => name).join(", ");
  throw new Error(
    `VARIANTS must be all or any of ${names}, got ${selectedName}`,
  );
}

/**
 * Reads two comma-separated lists: VARIANTS (`320-dark,390-large-text`, or
 * `all`) and LOCALES (`it,pt-BR`).
 */
export function getSelectedVariants(): Variant[] {
  const names = process.env.VARIANTS || DEFAULT_VARIANT.name;
  const locales = process.env.LOCALES || DEFAULT_VARIANT.locale;
  const variants =
    names === "all" ? ALL_VARIANTS : names.split(",").map(findVariant);
  return locales
    .split(",")
    .flatMap((locale) =>
      variants.map((variant) => ({ ...variant, locale: locale.trim() })),
    );
}

export async function applyVariant(
  page: Page,
  cdpSession: CDPSession,
  variant: Variant,
): Promise<void> {
  const { viewport, colorScheme, insets } = variant;
  await page.emulateMedia({ colorScheme });
  // Chromium drops the change event if a render reads the media query before the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize(viewport);
  await cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.evaluate(({ textScalePercent, locale }) => {
    // This scales font sizes and line heights as a phone does, but ignores `maxFontSizeMultiplier`.
    document.documentElement.style.setProperty(
      "--text-scale",
      `${textScalePercent}%`,
    );
    window.visualViewport?.dispatchEvent(new Event("resize"));
    // Playwright cannot change the locale of an open page.
    Object.defineProperty(navigator, "languages", {
      value: [locale],
      configurable: true,
    });
    window.dispatchEvent(new Event("languagechange"));
  }, variant);
}
