import { useTranslation } from "react-i18next";

import { useImageActions } from "../../../core/images/image-hooks";
import {
  useListItems,
  useProfile,
  useRecordActions,
} from "../../../core/records/record-hooks";
import { useServices } from "../../../core/services/services-context";
import { useFormatter } from "../../../i18n/use-formatter";
import type { ReportDependencies } from "../generation/generation-context";

export function useReportDependencies(): ReportDependencies {
  const { fileStorage, imageResizer, pdfGenerator, clock } = useServices();

  return {
    fileStorage,
    imageResizer,
    pdfGenerator,
    clock,
    readPatientRecords: useRecordActions().readPatientRecords,
    loadImageUri: useImageActions().loadImageUri,
    i18n: useTranslation().i18n,
    formatter: useFormatter(),
    listItems: useListItems(),
    profile: useProfile(),
  };
}
