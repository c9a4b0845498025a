import Archive from "lucide-react-native/icons/archive";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/empty-state";
import { useFirstSyncProgress } from "../../../core/sync/sync-hooks";
import {
  findFilterWithMatches,
  type PatientFilter,
  type PatientsByFilter,
} from "../domain/patient-search";
import { FirstSyncState } from "./first-sync-card";

interface NoMatchStateProps {
  readonly query: string;
  readonly filter: PatientFilter;
  readonly matches: PatientsByFilter;
  readonly onChangeFilter: (filter: PatientFilter) => void;
  readonly onClearQuery: () => void;
}

/** Explains why `filter` and `query` leave no patient, in a practice that has some. */
export function NoMatchState({
  query,
  filter,
  matches,
  onChangeFilter,
  onClearQuery,
}: NoMatchStateProps): ReactNode {
  const { t } = useTranslation(["patients", "common"]);
  const isFirstSync = useFirstSyncProgress() !== null;

  // The patient may be among the records that have not arrived yet.
  if (isFirstSync) return <FirstSyncState />;

  if (query === "") {
    return (
      <EmptyState
        icon={filter === "inTreatment" ? undefined : Archive}
        title={t(`list.emptyFilter.${filter}.title`)}
        message={t(`list.emptyFilter.${filter}.message`)}
      />
    );
  }

  const otherFilter = findFilterWithMatches(matches);
  if (otherFilter === null) {
    return (
      <EmptyState
        icon={SearchX}
        title={t("list.noMatchTitle", { query })}
        message={t("list.noMatchMessage")}
        action={{
          label: t("common:fields.clearSearch"),
          onPress: onClearQuery,
        }}
      />
    );
  }

  return (
    <EmptyState
      icon={SearchX}
      title={t("list.noMatchInFilterTitle", { query })}
      message={t(`list.otherMatches.${otherFilter}`, {
        count: matches[otherFilter].length,
      })}
      action={{
        label: t(`list.showFilter.${otherFilter}`),
        onPress: () => onChangeFilter(otherFilter),
      }}
    />
  );
}
