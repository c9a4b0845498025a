import Camera from "lucide-react-native/icons/camera";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Field } from "../../../components/field";
import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { Touchable } from "../../../components/touchable";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { getInitials } from "../../patients/domain/patient-name";
import {
  type PickerCallbacks,
  useImagePicker,
} from "../hooks/use-image-picker";
import type { PhotoDraft } from "../hooks/use-photo-draft";
import { type AvatarPatient, PatientAvatar } from "./patient-avatar";

interface PatientPhotoFieldProps extends PickerCallbacks {
  /** For a patient who is not saved yet: the future id, and a null `photoKey`. */
  readonly patient: AvatarPatient;
  readonly draft: PhotoDraft;
}

export function PatientPhotoField({
  patient,
  draft: { change, setChange },
  ...pickerCallbacks
}: PatientPhotoFieldProps): ReactNode {
  const { t } = useTranslation("images");
  const styles = useStyles();
  const [error, setError] = useState<"unavailable" | "corrupt">();
  const photoKey = change === null ? patient.photoKey : null;
  const hasPhoto = photoKey !== null || change?.type === "replace";
  const label = t(hasPhoto ? "photo.replace" : "photo.add");

  const { openPicker, pickerSheet } = useImagePicker({
    ...pickerCallbacks,
    title: label,
    allowsMultiple: false,
    onPick({ uris: [uri] }) {
      setError(uri === undefined ? "unavailable" : undefined);
      if (uri !== undefined) setChange({ type: "replace", uri });
    },
  });

  function discardCorruptPhoto(): void {
    setChange(null);
    setError("corrupt");
  }

  function removePhoto(): void {
    setChange(patient.photoKey === null ? null : { type: "remove" });
    setError(undefined);
  }

  return (
    <Field label={label} isLabelHidden error={error && t(`photo.${error}`)}>
      <View style={styles.row}>
        <Touchable
          aria-label={label}
          onPress={openPicker}
          style={styles.button}
        >
          <View>
            <PatientAvatar patient={{ ...patient, photoKey }} size="form">
              {!hasPhoto && getInitials(patient) === "" && (
                <View style={styles.placeholder}>
                  <Icon icon={UserRound} size={sizes.tile} />
                </View>
              )}
              {change?.type === "replace" && (
                <Image
                  aria-label={t("photo.preview")}
                  source={{ uri: change.uri }}
                  // The picker's file is full size. Android then decodes it at the size of the view.
                  resizeMethod="resize"
                  onError={discardCorruptPhoto}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </PatientAvatar>
            <View style={styles.badge}>
              <Icon icon={Camera} color="onPrimary" size={sizes.iconSmall} />
            </View>
          </View>
          <Text variant="bodyStrong" color="primary" style={styles.label}>
            {label}
          </Text>
        </Touchable>
        {hasPhoto && (
          <TextButton
            label={t("photo.removeShort")}
            aria-label={t("photo.remove")}
            color="danger"
            onPress={removePhoto}
          />
        )}
      </View>
      {pickerSheet}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
  },
  label: { flexShrink: 1 },
  placeholder: { position: "absolute" },
  badge: {
    position: "absolute",
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
