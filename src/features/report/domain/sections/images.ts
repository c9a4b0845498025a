import type { ImageSize } from "../../../../core/services/media-services";
import { splitIntoBatches } from "../../../../core/storage/grouping";
import { joinDetails } from "../../../../i18n/text";
import { lightColors as colors } from "../../../../theme/colors";
import type { DatedImage } from "../../../images/domain/image-selection";
import { describeImage } from "../../../images/domain/image-tags";
import { fitImage } from "../../../measurement/domain/image-frame";
import { css, html, type Html } from "../html";
import { type Block, keepTogether, renderTitledSection } from "../layout";
import type { ReportContext } from "../report-context";
import { renderAnnotations } from "./image-annotations";

interface ImageGrid {
  readonly columnCount: number;
  /** In CSS pixels. */
  readonly maxSize: ImageSize;
  /** Repeated in each caption, because a page break can separate a row from its session. */
  readonly sessionTitle?: string;
}

const SESSION_GRID: ImageGrid = {
  columnCount: 4,
  maxSize: { width: 272, height: 204 },
};
/** Larger, because these images are usually X-rays. */
const PATIENT_GRID: ImageGrid = {
  columnCount: 2,
  maxSize: { width: 312, height: 340 },
};

function renderFigure(
  image: DatedImage,
  { maxSize, sessionTitle }: ImageGrid,
  { i18n, formatter, imageUris }: ReportContext,
): Html {
  const frame = { ...fitImage(image, maxSize), left: 0, top: 0 };
  const tags = describeImage(image, i18n.getFixedT(null, "images"), formatter);
  const date = formatter.formatDate(image.date);

  return html`<figure
    class="figure"
    style="width: ${Math.round(frame.width)}px"
  >
    <div class="picture">
      <img
        alt=""
        width="${Math.round(frame.width)}"
        height="${Math.round(frame.height)}"
        src="${imageUris.get(image.id)}"
      />
      ${renderAnnotations(image, frame, formatter)}
    </div>
    <figcaption>
      <p>${tags}</p>
      <small>${joinDetails([sessionTitle, date])}</small>
    </figcaption>
  </figure>`;
}

function renderFigureRows(
  images: readonly DatedImage[],
  grid: ImageGrid,
  context: ReportContext,
): Html[] {
  return splitIntoBatches(
    images.map((image) => () => renderFigure(image, grid, context)),
    grid.columnCount,
  ).map(keepTogether);
}

export function renderSessionImages(
  images: readonly DatedImage[],
  sessionTitle: string,
  context: ReportContext,
): Html[] {
  return renderFigureRows(images, { ...SESSION_GRID, sessionTitle }, context);
}

export function renderPatientImages(
  images: readonly DatedImage[],
  context: ReportContext,
): Block {
  return renderTitledSection(
    context.i18n.t("report:document.patientImages"),
    renderFigureRows(images, PATIENT_GRID, context),
  );
}

export const IMAGE_STYLES = css`
  .figure {
    display: inline-block;
    min-width: 80px;
    margin: 6px 7px 0 0;
    vertical-align: top;
    page-break-inside: avoid;
  }
  .figure figcaption {
    padding-top: 3px;
    font-size: 10px;
    font-weight: 700;
    line-height: 1.3;
  }
  /* Positioned content that overflows its box aborts the Android conversion. */
  .picture {
    position: relative;
    overflow: hidden;
    border-radius: 6px;
  }
  .picture img {
    display: block;
  }
  .picture svg {
    position: absolute;
    top: 0;
    left: 0;
    overflow: hidden;
  }
  .angle-value {
    position: absolute;
    top: 5px;
    left: 5px;
    padding: 1px 5px;
    border-radius: 4px;
    background: ${colors.emphasis};
    color: ${colors.onEmphasis};
  }
`;
