export interface Appearance {
  readonly skinColor: string;
  readonly hairColor: string;
  readonly hairStyle: "bun" | "short";
  readonly topColor: string;
}
