import { lightColors as colors } from "../../../theme/colors";
import { css, escapeCssString, type Html } from "./html";

export const PAGE_MARGIN_PT = 40;

const SYSTEM_FONT = css`
  font-family: -apple-system, Roboto, Arial, sans-serif;
`;

/**
 * Widths are relative, because iOS and Android print at different pixel
 * densities. iOS ignores margin boxes, so its pages have no footer.
 */
export function buildPageStyles(footerText: string): Html {
  const footerFont = css`
    ${SYSTEM_FONT};
    font-size: 9px;
    color: ${colors.textSecondary};
  `;

  return css`
    @page {
      size: A4;
      margin: ${PAGE_MARGIN_PT}pt;
      @bottom-left {
        ${footerFont};
        width: 88%;
        content: "${escapeCssString(footerText)}";
      }
      @bottom-right {
        ${footerFont};
        content: counter(page) " / " counter(pages);
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    body {
      ${SYSTEM_FONT};
      /* The page clips a border or glyph that touches its edge. */
      padding: 0 1px;
      font-size: 11px;
      line-height: 1.35;
      color: ${colors.text};
      overflow-wrap: break-word;
      -webkit-text-size-adjust: none;
    }
    h2 {
      font-size: 15px;
    }
    h3 {
      font-size: 12px;
    }
    table {
      width: 100%;
      table-layout: fixed;
      border-collapse: collapse;
    }
    th,
    td {
      font-weight: inherit;
      text-align: left;
      vertical-align: top;
    }
    small {
      font-size: 10px;
      font-weight: 400;
      color: ${colors.textSecondary};
    }
  `;
}
