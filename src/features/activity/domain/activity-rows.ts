import type { Absence, Activity, SessionActivity } from "./activity";

const SECTIONS = ["today", "missingPost", "notSeen"] as const;

export type ActivitySection = (typeof SECTIONS)[number];

export type ActivityRow = {
  readonly key: string;
  readonly section: ActivitySection;
  readonly entryCount: number;
} & (
  | { readonly type: "header" }
  | ((SessionActivity | Absence) & { readonly index: number })
);

/** Flattens the sections for one virtualised list. An empty section keeps its header. */
export function buildActivityRows(activity: Activity): ActivityRow[] {
  return SECTIONS.flatMap((section): ActivityRow[] => {
    const entries = activity[section];
    const sectionFields = { section, entryCount: entries.length };
    return [
      { ...sectionFields, type: "header", key: section },
      ...entries.map((entry, index) => {
        const { id } = entry.type === "session" ? entry.session : entry.patient;
        return { ...sectionFields, ...entry, index, key: `${section}:${id}` };
      }),
    ];
  });
}
