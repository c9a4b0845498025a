import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { CheckMark } from "../../../components/checkbox-row";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { useReviewActions } from "../../../core/review/review-hooks";
import type { ConflictItem } from "../../../core/review/review-items";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { findChoiceError } from "../domain/choice-error";
import {
  describeValue,
  getFieldLabel,
  sortByField,
} from "../domain/describe-field";
import type { DescriptionContext } from "../domain/description-context";
import {
  evaluateChoice,
  getFieldVersions,
  type VersionNamesByField,
} from "../domain/field-versions";
import { useReportOutcome } from "../hooks/use-report-outcome";
import { FieldValue } from "./field-value";

interface ConflictChoiceProps {
  readonly item: ConflictItem;
  readonly context: DescriptionContext;
}

export function ConflictChoice({
  item,
  context,
}: ConflictChoiceProps): ReactNode {
  const { t } = context;
  const styles = useStyles();
  const actions = useReviewActions();
  const reportOutcome = useReportOutcome();
  // Nothing is preselected: a double tap must not resolve the card that takes this one's position.
  const [chosenNames, setChosenNames] = useState<VersionNamesByField>({});
  const { isComplete, replacements } = evaluateChoice(item.fields, chosenNames);
  const error = findChoiceError(replacements, context);

  function saveChoice(): Promise<void> {
    const save = actions.resolveConflict(
      { ...item, fields: replacements },
      replacements.map(({ field }) => field),
    );
    return reportOutcome(save, "resolved");
  }

  return (
    <>
      {sortByField(item.collection, item.fields).map((entry) => {
        const { field } = entry;
        const label = getFieldLabel(item.collection, field, context);
        return (
          <View
            key={field}
            role="radiogroup"
            aria-label={label}
            style={styles.field}
          >
            <Text variant="bodyStrong">{label}</Text>
            {getFieldVersions(entry).map(({ name, value }) => {
              const isChosen = chosenNames[field] === name;
              return (
                <Touchable
                  key={name}
                  role="radio"
                  aria-checked={isChosen}
                  onPress={() =>
                    setChosenNames((names) => ({ ...names, [field]: name }))
                  }
                  style={[styles.option, isChosen && styles.chosenOption]}
                >
                  <CheckMark role="radio" isChecked={isChosen} />
                  <View style={styles.value}>
                    <FieldValue
                      label={t(`conflict.${name}`)}
                      value={describeValue(
                        item.collection,
                        field,
                        value,
                        context,
                      )}
                    />
                  </View>
                </Touchable>
              );
            })}
          </View>
        );
      })}
      {error !== null && (
        <Banner tone="danger" icon={CircleAlert} message={error} />
      )}
      <Button
        label={t("conflict.save", { count: item.fields.length })}
        disabled={!isComplete || error !== null}
        onPress={saveChoice}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  option: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  chosenOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  value: { flex: 1 },
}));
