import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import { useImageUri } from "../../../core/images/image-hooks";
import { getImageId } from "../../../core/images/image-locations";
import type { Patient } from "../../../core/records/record-types";
import { tones } from "../../../theme/colors";
import { radii } from "../../../theme/tokens";
import { useTheme } from "../../../theme/use-theme";
import {
  formatFullName,
  getInitials,
} from "../../patients/domain/patient-name";

const SIZES = {
  row: { width: 48, borderRadius: radii.button, variant: "section" },
  header: { width: 68, borderRadius: radii.card, variant: "heading" },
  form: { width: 88, borderRadius: radii.sheet, variant: "metric" },
} as const;

const TONES = [tones.primary, tones.success, tones.warning] as const;

/** A `Patient` or a `PatientIndexEntry`. */
export type AvatarPatient = Pick<
  Patient,
  "id" | "firstName" | "lastName" | "photoKey"
>;

/** The last digits of a UUID are random, so the tones spread evenly. */
function selectTone(patientId: string): (typeof TONES)[number] {
  return TONES[parseInt(patientId.slice(-4), 16) % TONES.length] ?? TONES[0];
}

interface AvatarPhotoProps {
  readonly patient: AvatarPatient;
  readonly imageId: string;
}

function AvatarPhoto({ patient, imageId }: AvatarPhotoProps): ReactNode {
  const { t } = useTranslation("images");
  const file = useImageUri({ patientId: patient.id, id: imageId }, "thumbnail");

  if (file.status !== "ready") return null;
  return (
    <Image
      accessible
      role="img"
      aria-label={t("photo.label", { name: formatFullName(patient) })}
      source={{ uri: file.uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface PatientAvatarProps extends PropsWithChildren {
  readonly patient: AvatarPatient;
  readonly size?: keyof typeof SIZES;
}

/** Shows the initials, then the photo over them once it is on the device, then `children`. */
export function PatientAvatar({
  patient,
  size = "row",
  children,
}: PatientAvatarProps): ReactNode {
  const { colors } = useTheme();
  const { width, borderRadius, variant } = SIZES[size];
  const { foreground, background } = selectTone(patient.id);
  const backgroundColor = colors[background];

  return (
    <View
      style={[
        styles.avatar,
        { width, height: width, borderRadius, backgroundColor },
      ]}
    >
      <Text
        aria-hidden
        allowFontScaling={false}
        variant={variant}
        color={foreground}
      >
        {getInitials(patient)}
      </Text>
      {patient.photoKey !== null && (
        // The key keeps a recycled list row from showing the previous patient's bitmap.
        <AvatarPhoto
          key={patient.photoKey}
          patient={patient}
          imageId={getImageId(patient.photoKey)}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});
