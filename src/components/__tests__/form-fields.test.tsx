import { screen } from "@testing-library/react-native";
import { z } from "zod";

import { renderComponent } from "../../../dev/testing/render-component";
import { Button } from "../button";
import { DateField } from "../date-field";
import { FormRadioChips, FormCheckboxChips } from "../form-chips";
import { FormTextField } from "../form-text-field";
import { TextField } from "../text-field";
import { useZodForm } from "../use-zod-form";

const schema = z.object({
  name: z.string().trim().min(1).max(10),
  side: z.string().nullable(),
  areas: z.array(z.string()),
});

function buildOptions(...labels) {
  return labels.map((label) => ({ label, value: label.toLowerCase() }));
}

function ExampleForm({ onSubmit }) {
  const form = useZodForm(schema, {
    name: "Ana",
    side: "left",
    areas: ["hip"],
  });
  return (
    <>
      <FormTextField form={form} name="name" label="Name" characterLimit={10} />
      <FormRadioChips
        form={form}
        name="side"
        label="Side"
        options={buildOptions("Left", "Right")}
        isClearable
      />
      <FormCheckboxChips
        form={form}
        name="areas"
        label="Areas"
        options={buildOptions("Hip", "Knee")}
      />
      <Button label="Save" onPress={form.handleSubmit(onSubmit)} />
    </>
  );
}

async function renderForm() {
  const onSubmit = jest.fn();
  const { user } = await renderComponent(<ExampleForm onSubmit={onSubmit} />);
  async function submitForm() {
    await user.press(screen.getByRole("button", { name: "Save" }));
    return onSubmit.mock.lastCall?.[0];
  }
  return { user, submitForm };
}

test("an empty required field shows its error", async () => {
  const { user, submitForm } = await renderForm();
  await user.clear(screen.getByLabelText("Name"));

  await submitForm();

  expect(screen.getByRole("alert")).toHaveTextContent("Fill in this field.");
});

test("a field states its limit when the text comes close to it", async () => {
  const { user } = await renderForm();

  await user.type(screen.getByLabelText("Name"), " Maria");

  expect(screen.getByText("9 of 10 characters")).toBeOnTheScreen();
});

test("text over the limit is refused and kept", async () => {
  const { user, submitForm } = await renderForm();
  await user.type(screen.getByLabelText("Name"), " Carolina");

  expect(await submitForm()).toBeUndefined();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ana Carolina");
});

test("pressing the selected chip clears an optional choice", async () => {
  const { user, submitForm } = await renderForm();

  await user.press(screen.getByRole("radio", { name: "Left", checked: true }));

  expect(await submitForm()).toMatchObject({ side: null });
});

test.each([
  ["Knee", ["hip", "knee"]],
  ["Hip", []],
])("pressing %s in a multiple choice gives %j", async (name, areas) => {
  const { user, submitForm } = await renderForm();

  await user.press(screen.getByRole("checkbox", { name }));

  expect(await submitForm()).toMatchObject({ areas });
});

test("a password can be revealed", async () => {
  const { user } = await renderComponent(
    <TextField label="Password" value="secret" secureTextEntry />,
  );

  await user.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp(
    "secureTextEntry",
    false,
  );
});

test("a date field reports the date chosen in the system picker", async () => {
  const onChange = jest.fn();
  const { user } = await renderComponent(
    <DateField label="Start date" value="2027-01-09" onChange={onChange} />,
  );

  await user.press(screen.getByRole("button", { name: "Start date" }));
  await user.paste(screen.getByLabelText("Picked date"), "2026-11-21");
  await user.press(screen.getByRole("button", { name: "Confirm date" }));

  expect(onChange).toHaveBeenCalledWith("2026-11-21");
});
