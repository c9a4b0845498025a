import type { ReactNode } from "react";

import { Text } from "../../../components/text";
import type { ValueDescription } from "../domain/description-context";
import { ReviewImage } from "./review-image";

interface FieldValueProps {
  readonly label: string;
  readonly value: ValueDescription;
}

export function FieldValue({ label, value }: FieldValueProps): ReactNode {
  return (
    <>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {typeof value === "string" ? (
        <Text selectable>{value}</Text>
      ) : (
        <ReviewImage image={value} />
      )}
    </>
  );
}
