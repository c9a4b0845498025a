import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../../../components/icon";
import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { useInputStyles } from "../../../components/use-input-styles";
import type { PhaseTarget } from "../domain/session-phases";
import { JointEditor } from "./joint-editor";

interface JointFieldProps {
  readonly target: PhaseTarget;
  readonly joint: string;
}

/** Shows the whole joint label, and edits it in a sheet within the thumb's reach. */
export function JointField({ target, joint }: JointFieldProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const styles = useInputStyles();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable
        aria-label={
          joint ? t("joint.buttonLabel", { joint }) : t("joint.placeholder")
        }
        onPress={() => setIsEditing(true)}
        style={styles.box}
      >
        <Text color={joint ? "text" : "textSecondary"} style={styles.valueText}>
          {joint || t("joint.placeholder")}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isEditing && (
        <Sheet title={t("joint.label")} onClose={() => setIsEditing(false)}>
          <JointEditor target={target} onDone={() => setIsEditing(false)} />
        </Sheet>
      )}
    </>
  );
}
