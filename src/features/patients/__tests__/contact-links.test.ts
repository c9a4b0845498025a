import { buildEmailUrl, buildPhoneUrl } from "../domain/contact-links";

test.each([
  ["+39 055 555 0142", "tel:+390555550142"],
  ["(11) 5555-0142", "tel:1155550142"],
  ["(+39) 055 555 0142", "tel:+390555550142"],
  ["+33 (0)6 39 98 01 42", "tel:+33639980142"],
  ["Work: 555 0142 after 5 pm", "tel:5550142"],
  ["055/555 0142", "tel:0555550142"],
  ["+55 11 95555 - 0142", "tel:+5511955550142"],
  ["055 555 0142 / 333 555 0177", "tel:0555550142"],
  ["055/5550142 - 333/5550177", "tel:0555550142"],
])("%j dials %s", (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test("an email address cannot add a header to the message", () => {
  expect(buildEmailUrl("ana@example.com?bcc=x")).toBe(
    "mailto:ana@example.com%3Fbcc%3Dx",
  );
});
