import {
  escapeCssString,
  html,
  type Html,
  serializeHtml,
} from "../domain/html";

function getMarkup(template: Html) {
  return [...serializeHtml(template)].join("");
}

test("an interpolated string is escaped", () => {
  expect(getMarkup(html`<p>${`<b> & "D'Ávila"`}</p>`)).toBe(
    "<p>&lt;b&gt; &amp; &quot;D&#39;Ávila&quot;</p>",
  );
});

test("a nested template stays markup, and its values are escaped once", () => {
  expect(getMarkup(html`<p>${[html`<b>${"&"}</b>`, "<"]}</p>`)).toBe(
    "<p><b>&amp;</b>&lt;</p>",
  );
});

test("0 is printed, and false, null and undefined are not", () => {
  expect(getMarkup(html`<p>${[0, false, null, undefined]}</p>`)).toBe(
    "<p>0</p>",
  );
});

test("a deferred part keeps its position, and its text is escaped", () => {
  expect(
    getMarkup(html`<p>${[() => html`<b>${() => "&"}</b>`, "<"]}</p>`),
  ).toBe("<p><b>&amp;</b>&lt;</p>");
});

test("a deferred part is not rendered before serialisation reaches it", () => {
  const renderPart = jest.fn();

  serializeHtml(html`<p>${renderPart}</p>`).next();

  expect(renderPart).not.toHaveBeenCalled();
});

test("a CSS string is escaped by code point", () => {
  expect(escapeCssString('"</é𠮷')).toBe("\\22 \\3c \\2f \\e9 \\20bb7 ");
});
