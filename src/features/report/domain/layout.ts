import { lightColors as colors } from "../../../theme/colors";
import { css, html, type Html, type HtmlValue } from "./html";

const MAX_UNBROKEN_TEXT_LENGTH = 700;
const MAX_UNBROKEN_LINE_COUNT = 8;

/** Null stands for a part without data, which is not printed. */
export type Block = Html | null;

export function omitEmptyBlocks(blocks: readonly Block[]): Html[] {
  return blocks.filter((block) => block !== null);
}

/** Keeps `content` on one page, unless it holds a long text. */
export function keepTogether(content: HtmlValue): Html {
  return html`<div class="unbroken">${content}</div>`;
}

/**
 * Returns null when every block is. WebKit ignores `break-after: avoid`, so
 * the heading shares an unbroken box with the first block.
 */
export function renderSection(heading: Html, blocks: readonly Block[]): Block {
  const [firstBlock, ...otherBlocks] = omitEmptyBlocks(blocks);
  if (!firstBlock) return null;
  const header = html`<div class="section-heading">${heading}</div>`;
  return html`<section>
    ${keepTogether([header, firstBlock])}${otherBlocks}
  </section>`;
}

export function renderTitledSection(
  title: string,
  blocks: readonly Block[],
): Block {
  return renderSection(html`<h2 class="section-title">${title}</h2>`, blocks);
}

/** Places `cells` side by side in columns of equal width. */
export function renderColumns(cells: readonly HtmlValue[]): Html {
  return keepTogether(
    html`<table class="columns">
      <tr>
        ${cells.map((cell) => html`<td class="column">${cell}</td>`)}
      </tr>
    </table>`,
  );
}

/** A ruled row with `label` in the margin column. Fields can be nested one level. */
function renderField(label: string, content: HtmlValue): Html {
  return html`<div class="field unbroken">
    <table>
      <tr>
        <th><small>${label}</small></th>
        <td>${content}</td>
      </tr>
    </table>
  </div>`;
}

/** Returns null when every block is. */
export function renderFieldGroup(
  label: string,
  blocks: readonly Block[],
): Block {
  const content = omitEmptyBlocks(blocks);
  return content.length === 0 ? null : renderField(label, content);
}

/** Prints `text` with its line breaks and spaces. */
export function renderText(text: string): Block {
  if (text.trim() === "") return null;
  const isLong =
    text.length > MAX_UNBROKEN_TEXT_LENGTH ||
    text.split("\n").length > MAX_UNBROKEN_LINE_COUNT;
  return html`<span class="text ${isLong && "long-text"}">${text}</span>`;
}

export function renderTextField(label: string, text: string): Block {
  return renderFieldGroup(label, [renderText(text)]);
}

/** "Forward head, Tilted pelvis (Standing)". Adjacent lists share a line if they fit. */
export function renderNameList(
  names: readonly string[],
  category: string | null,
): Block {
  if (names.length === 0) return null;
  const suffix = category && html` <small>(${category})</small>`;
  return html`<span class="inline-item">${names.join(", ")}${suffix}</span>`;
}

export const LAYOUT_STYLES = css`
  .unbroken,
  .section-heading {
    page-break-inside: avoid;
  }
  .unbroken:has(.long-text) {
    page-break-inside: auto;
  }
  .section-heading {
    page-break-after: avoid;
  }
  /* In a box that may break, reserves room under the heading for a table or the first lines of text. */
  .section-heading::after {
    content: "";
    display: block;
    height: 140px;
    margin-bottom: -140px;
  }
  .section-title {
    margin-top: 20px;
    padding-bottom: 4px;
    border-bottom: 2px solid ${colors.primary};
  }
  .column:not(:first-child) {
    padding-left: 10px;
  }
  .column:not(:last-child) {
    padding-right: 10px;
  }
  .field {
    padding: 3px 0;
  }
  .field + .field,
  .unbroken + .field {
    border-top: 1px solid ${colors.surfaceSubtle};
  }
  .field th {
    width: 128px;
    padding-right: 8px;
  }
  .field .field {
    padding: 0;
    border: 0;
  }
  .field .field th {
    width: 78px;
  }
  .text {
    display: block;
    white-space: pre-wrap;
  }
  .inline-item {
    display: inline-block;
    max-width: 100%;
    padding-right: 5px;
  }
  .inline-item:has(+ .inline-item)::after {
    content: ";";
  }
  .ruled {
    font-size: 10.5px;
    line-height: 13px;
  }
  .ruled th,
  .ruled td {
    padding: 1px 0;
    border-bottom: 1px solid ${colors.surfaceSubtle};
    vertical-align: baseline;
  }
  .ruled thead th {
    border-color: ${colors.controlBorder};
    font-size: 10px;
    font-weight: 700;
  }
  .ruled .numeric {
    text-align: center;
  }
`;
