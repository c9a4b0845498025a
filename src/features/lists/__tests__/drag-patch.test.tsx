import { fireEvent, screen } from "@testing-library/react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import {
  advanceTime,
  applyExternalChange,
} from "../../../../dev/testing/advance-time";
import { renderComponent } from "../../../../dev/testing/render-component";
import { Touchable } from "../../../components/touchable";

/** Longer than the spring animation that ends a drag. */
const DROP_DURATION_MS = 2_000;

async function panList() {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  await applyExternalChange(() =>
    fireGestureHandler(gesture, [{ translationY: 20 }]),
  );
  await advanceTime(DROP_DURATION_MS);
}

// Fails without the library's patch in patches/.
test("after a drag that moved nothing, a pan elsewhere drags no row", async () => {
  const onDragEnd = jest.fn();
  await renderComponent(
    <DraggableFlatList
      data={["Hip"]}
      keyExtractor={(name) => name}
      renderItem={({ drag }) => <Touchable onPressIn={drag} />}
      onDragEnd={onDragEnd}
    />,
  );
  await applyExternalChange(() =>
    fireEvent(screen.getByRole("button"), "pressIn"),
  );
  await panList();
  onDragEnd.mockClear();

  await panList();

  expect(onDragEnd).not.toHaveBeenCalled();
});
