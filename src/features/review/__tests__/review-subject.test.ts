import { buildImage } from "../../../../dev/fakes/row-factories";
import { getEnteredValues } from "../domain/review-subject";
import { buildRefusedEdit } from "./review-factories";

test("the entered values of an upload are the image's filled tags", () => {
  const image = buildImage({ view: "back" });

  expect(
    getEnteredValues({ ...buildRefusedEdit(), type: "refused-upload", image }),
  ).toEqual({ view: "back" });
});
