/**
 * A state of the simulated phone. Each is a cookie, so that a script can set it
 * before the page loads or while it runs, and a developer can set it in the
 * console: `document.cookie = "offline=on"`.
 */
export type DeviceCondition =
  | "offline"
  | "background"
  | "permission-denied"
  | "picker-failure"
  | "disk-full"
  | "storage-read-failure"
  | "storage-read-blocked"
  | "storage-write-failure"
  | "storage-write-blocked"
  | "pdf-failure"
  | "pdf-timeout"
  | "pdf-blocked"
  | "pdf-oversized"
  | "no-mail-account"
  | "share-failure"
  | "authenticator-unavailable";

export const ENABLED_VALUE = "on";

export function hasCondition(condition: DeviceCondition): boolean {
  return document.cookie.split("; ").includes(`${condition}=${ENABLED_VALUE}`);
}

export function throwOnCondition(condition: DeviceCondition): void {
  if (hasCondition(condition)) {
    throw new Error(`Device condition ${condition} is enabled`);
  }
}

export function subscribeToCondition(
  condition: DeviceCondition,
  listener: (isEnabled: boolean) => void,
): () => void {
  function handleChange({ changed, deleted }: CookieChangeEvent): void {
    const cookie = [...changed, ...deleted].find(
      ({ name }) => name === condition,
    );
    if (cookie !== undefined) listener(cookie.value === ENABLED_VALUE);
  }
  cookieStore.addEventListener("change", handleChange);
  return () => cookieStore.removeEventListener("change", handleChange);
}

export async function waitUntilDisabled(
  condition: DeviceCondition,
): Promise<void> {
  while (hasCondition(condition)) {
    await new Promise((resolve) => {
      cookieStore.addEventListener("change", resolve, { once: true });
    });
  }
}
