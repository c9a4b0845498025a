import { buildListItem } from "../../../../dev/fakes/row-factories";

const ITEMS = [
  ...["Standing", "Seated"].map((name, order) =>
    buildListItem({ kind: "position", name, order }),
  ),
  ...["Forward head", "Raised shoulders", "Tilted pelvis", "Bent knees"].map(
    (name, order) => buildListItem({ kind: "posture", name, order }),
  ),
];

export function buildPostureLists(archivedNames: string[] = []) {
  return ITEMS.map((item) => ({
    ...item,
    archived: archivedNames.includes(item.name),
  }));
}

export function buildEntry(postureName: string, positionName = "Standing") {
  const getId = (name: string) => ITEMS.find((item) => item.name === name)!.id;
  return { positionId: getId(positionName), postureId: getId(postureName) };
}
