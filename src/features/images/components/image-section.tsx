import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SectionHeader } from "../../../components/section-header";
import { Text } from "../../../components/text";
import type { PatientRecords } from "../../../core/records/record-types";
import { splitIntoBatches } from "../../../core/storage/grouping";
import { spacing } from "../../../theme/tokens";
import { selectDisplayedImages } from "../domain/image-selection";
import { useAddImages } from "../hooks/use-add-images";
import { useColumnCount } from "../hooks/use-column-count";
import { AddImageTile } from "./add-image-tile";
import { ConsentReminder } from "./consent-reminder";
import { ImageThumbnail } from "./image-thumbnail";
import { ImportProgress } from "./import-progress";
import { TILE_GAP, TileRow } from "./tile-row";

const MIN_TILE_WIDTH = 64;

/** A section is not virtualised, so it leaves further rows to "See all". */
const MAX_ROW_COUNTS = { patient: 1, session: 3 } as const;

interface ImageSectionProps {
  readonly records: PatientRecords;
  readonly sessionId?: string;
}

/** The heading and thumbnails of a session, or else of the whole patient. */
export function ImageSection({
  records,
  sessionId,
}: ImageSectionProps): ReactNode {
  const { t } = useTranslation("images");
  const navigation = useNavigation();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const { id: patientId, photoConsent } = records.patient;
  const scope = { sessionId };
  const { openPicker, progress, sheets } = useAddImages(patientId, scope);
  const images = selectDisplayedImages(records, scope);
  const scopeType = sessionId === undefined ? "patient" : "session";
  const params = { patientId, ...scope };

  const addTile = (
    <AddImageTile key="add" disabled={progress !== null} onPress={openPicker} />
  );
  const thumbnails = images.map((image) => (
    <ImageThumbnail
      key={image.id}
      image={image}
      size="small"
      onPress={() =>
        navigation.navigate("ImageViewer", { ...params, imageId: image.id })
      }
    />
  ));
  const rows = splitIntoBatches([addTile, ...thumbnails], columnCount);
  const seeAllAction = {
    label: t("seeAll", { total: images.length }),
    onPress: () => navigation.navigate("PatientImages", params),
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t("title")}
        action={images.length > 1 ? seeAllAction : undefined}
      />
      {images.length === 0 ? (
        <View style={styles.empty}>
          <View style={styles.emptyTile}>{addTile}</View>
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {t(`empty.${scopeType}`)}
          </Text>
        </View>
      ) : (
        <View style={styles.grid}>
          {rows.slice(0, MAX_ROW_COUNTS[scopeType]).map((tiles, rowIndex) => (
            <TileRow key={rowIndex} columnCount={columnCount}>
              {tiles}
            </TileRow>
          ))}
        </View>
      )}
      {progress && <ImportProgress {...progress} />}
      <ConsentReminder consent={photoConsent} />
      {sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  grid: { gap: TILE_GAP },
  empty: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  emptyTile: { width: MIN_TILE_WIDTH },
  hint: { flex: 1 },
});
