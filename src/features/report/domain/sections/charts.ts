import { splitIntoBatches } from "../../../../core/storage/grouping";
import { lightColors as colors } from "../../../../theme/colors";
import {
  buildChartGeometry,
  type ChartSize,
} from "../../../progress/domain/chart-geometry";
import {
  type ChartLabel,
  estimateTextWidth,
} from "../../../progress/domain/chart-labels";
import {
  buildLinePaths,
  type ChartPath,
} from "../../../progress/domain/chart-paths";
import { createProgressFormatter } from "../../../progress/domain/progress-formatter";
import type {
  LineName,
  ProgressSeries,
} from "../../../progress/domain/progress-series";
import { css, html, type Html } from "../html";
import { renderColumns } from "../layout";
import type { ReportContext } from "../report-context";

const FULL_WIDTH_SIZE: ChartSize = { width: 686, height: 108, fontSize: 10 };
const HALF_WIDTH_SIZE: ChartSize = { ...FULL_WIDTH_SIZE, width: 333 };
/** From the baseline of a label to the bottom of its box. */
const LABEL_DESCENT = 2;
const LEGEND_MARKER_CENTER = { x: 6, y: 6 };

function renderPath({
  d,
  fill,
  stroke,
  strokeWidth,
  dashArray,
}: ChartPath): Html {
  return html`<path
    d="${d}"
    fill="${fill ? colors[fill] : "none"}"
    stroke="${colors[stroke]}"
    stroke-width="${strokeWidth}"
    stroke-dasharray="${dashArray ?? "none"}"
    stroke-linejoin="round"
  />`;
}

function formatCssPercent(length: number, totalLength: number): string {
  return `${((100 * length) / totalLength).toFixed(2)}%`;
}

/** Labels are HTML inside a clipped box, because SVG text and overflowing text abort the Android conversion. */
function renderLabel(
  { text, x, y, anchor }: ChartLabel,
  { width, height, fontSize }: ChartSize,
): Html {
  const textWidth = estimateTextWidth(text, fontSize);
  const left = x - (anchor === "end" ? textWidth : textWidth / 2);
  const style = [
    `left:${formatCssPercent(left, width)}`,
    `width:${formatCssPercent(textWidth, width)}`,
    `bottom:${formatCssPercent(height - y - LABEL_DESCENT, height)}`,
    `text-align:${anchor === "end" ? "right" : "center"}`,
  ].join(";");
  return html`<small style="${style}">${text}</small>`;
}

function renderLegendEntry(name: LineName, label: string): Html {
  const marker = buildLinePaths(name, [LEGEND_MARKER_CENTER]).map(renderPath);
  return html`<svg viewBox="0 0 12 12">${marker}</svg>${label}`;
}

function renderChart(
  series: ProgressSeries,
  size: ChartSize,
  { i18n, formatter }: ReportContext,
): Html {
  const t = i18n.getFixedT(null, "progress");
  const { formatTitle, describeTrends } = createProgressFormatter(t, formatter);
  const { paths, labels } = buildChartGeometry(series, size, formatter);
  const legend = series.lines.map(({ name }) =>
    renderLegendEntry(name, t(`lines.${name}`)),
  );

  return html`<figure class="chart">
    <figcaption>
      <h4>${formatTitle(series)}</h4>
      <small class="chart-legend">${legend}</small>
      <small>${describeTrends(series)}</small>
    </figcaption>
    <div class="plot">
      <svg viewBox="0 0 ${size.width} ${size.height}">
        ${paths.map(renderPath)}
      </svg>
      ${labels.map((label) => renderLabel(label, size))}
    </div>
  </figure>`;
}

/** Returns rows of two charts. With an odd count, the first chart has a row of its own. */
export function renderCharts(
  allSeries: readonly ProgressSeries[],
  context: ReportContext,
): Html[] {
  const fullWidthCount = allSeries.length % 2;
  const charts = allSeries.map((series, index) =>
    renderChart(
      series,
      index < fullWidthCount ? FULL_WIDTH_SIZE : HALF_WIDTH_SIZE,
      context,
    ),
  );
  return [
    ...charts.slice(0, fullWidthCount),
    ...splitIntoBatches(charts.slice(fullWidthCount), 2).map(renderColumns),
  ];
}

export const CHART_STYLES = css`
  .chart {
    padding-top: 10px;
    page-break-inside: avoid;
  }
  .column:has(.chart) {
    vertical-align: bottom;
  }
  .chart-legend {
    float: right;
  }
  .chart-legend svg {
    width: 9px;
    height: 9px;
    margin: 0 3px -1px 10px;
  }
  .plot {
    position: relative;
    clear: both;
    overflow: hidden;
  }
  .plot svg {
    display: block;
    width: 100%;
  }
  .plot small {
    position: absolute;
    font-size: 9px;
    line-height: 10px;
    white-space: nowrap;
  }
`;
