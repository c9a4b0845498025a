import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, sizes } from "../../../theme/tokens";
import type { RowId } from "../domain/exam-tables";
import type { RowHighlights } from "../domain/findings";
import { ROW_FIGURES } from "../domain/row-figures";
import { BackView } from "./back-view";
import { ProfileView } from "./profile-view";

const WIDTH = 80;
const HEIGHT = 64;

interface RowPictogramProps {
  readonly rowId: RowId;
  readonly highlights: RowHighlights;
  readonly scale?: number;
}

/** Decorative: the cells carry the state. */
export function RowPictogram({
  rowId,
  highlights,
  scale = 1,
}: RowPictogramProps): ReactNode {
  const styles = useStyles();
  const figure = ROW_FIGURES[rowId];
  const isHighlighted = highlights.includes(true);

  return (
    <View
      aria-hidden
      style={[styles.frame, isHighlighted && styles.highlighted]}
    >
      <Svg
        width={WIDTH * scale}
        height={HEIGHT * scale}
        viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}
      >
        {figure.view === "back" ? (
          <BackView figure={figure} highlights={highlights} />
        ) : (
          <ProfileView
            figure={figure}
            isHighlighted={isHighlighted}
            height={HEIGHT}
          />
        )}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.primary },
}));
