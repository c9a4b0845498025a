const ENTITIES: Readonly<Record<string, string>> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** A template that is not serialised yet, so nesting never copies its image data. */
export interface Html {
  readonly literals: TemplateStringsArray;
  readonly values: readonly HtmlValue[];
}

/** A part of a template that is rendered only when serialisation reaches it. */
type DeferredHtml = () => HtmlValue;

/** `false`, null and undefined produce no output. */
export type HtmlValue =
  | Html
  | DeferredHtml
  | string
  | number
  | false
  | null
  | undefined
  | readonly HtmlValue[];

/** Only the literal parts are markup. Every interpolated string is escaped, with no way to opt out. */
export function html(
  literals: TemplateStringsArray,
  ...values: readonly HtmlValue[]
): Html {
  return { literals, values };
}

/** The same tag under the name that Prettier formats as a stylesheet. */
export const css = html;

/** Makes `text` safe between the quotes of a CSS string, where entities are not decoded. */
export function escapeCssString(text: string): string {
  return Array.from(
    text,
    (character) => `\\${character.codePointAt(0)?.toString(16)} `,
  ).join("");
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? "");
}

function appendValue(
  chunks: (string | DeferredHtml)[],
  value: HtmlValue,
): void {
  if (value === false || value === null || value === undefined) return;
  if (typeof value === "function") {
    chunks.push(value);
  } else if (typeof value !== "object") {
    chunks.push(escapeHtml(String(value)));
  } else if ("literals" in value) {
    value.literals.forEach((literal, index) => {
      chunks.push(literal);
      appendValue(chunks, value.values[index]);
    });
  } else {
    for (const item of value) appendValue(chunks, item);
  }
}

/** Yields the markup in chunks, so that a caller can pause within a long document. */
export function* serializeHtml(value: HtmlValue): Generator<string> {
  const chunks: (string | DeferredHtml)[] = [];
  appendValue(chunks, value);
  for (const chunk of chunks) {
    if (typeof chunk === "string") yield chunk;
    else yield* serializeHtml(chunk());
  }
}
