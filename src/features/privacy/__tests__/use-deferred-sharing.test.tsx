import { renderHook } from "@testing-library/react-native";

import { ServicesContext } from "../../../core/services/services-context";
import { useDeferredSharing } from "../hooks/use-deferred-sharing";

test("composeMail runs only once it is no longer deferred", async () => {
  const composeMail = jest.fn().mockResolvedValue("opened");
  const services = { mailComposer: { composeMail } };
  const { result, rerender } = renderHook(useDeferredSharing, {
    initialProps: true,
    wrapper: (props) => <ServicesContext {...props} value={services} />,
  });

  const pendingResult = result.current.mailComposer.composeMail({});
  await new Promise(setImmediate);
  expect(composeMail).not.toHaveBeenCalled();
  rerender(false);

  expect(await pendingResult).toBe("opened");
});
