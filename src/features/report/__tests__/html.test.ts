import { escapeCssString, html, serializeHtml } from "../domain/html";

test("an interpolated string is escaped", () => {
  expect(serializeHtml(html`<p>${`<b> & "D'Ávila"`}</p>`)).toBe(
    "<p>&lt;b&gt; &amp; &quot;D&#39;Ávila&quot;</p>",
  );
});

test("a nested template stays markup, and its values are escaped once", () => {
  expect(serializeHtml(html`<p>${[html`<b>${"&"}</b>`, "<"]}</p>`)).toBe(
    "<p><b>&amp;</b>&lt;</p>",
  );
});

test("0 is printed, and false, null and undefined are not", () => {
  expect(serializeHtml(html`<p>${[0, false, null, undefined]}</p>`)).toBe(
    "<p>0</p>",
  );
});

test("a CSS string is escaped by code point", () => {
  expect(escapeCssString('"</é𠮷')).toBe("\\22 \\3c \\2f \\e9 \\20bb7 ");
});
