import { createDateFormatter, getInitials, html, parseNumberText, toNumberText } from ".";

describe("dates", () => {
  it("reads 10 March as due today at 22:00 that day in São Paulo", () => {
    const dates = createDateFormatter("America/Sao_Paulo", Date.parse("2027-03-11T01:00:00Z"));

    expect(dates.formatDueDate("2027-03-10")).toBe("Due today");
  });

  it("shows 2027-03-10 as 10 March at UTC−8", () => {
    const dates = createDateFormatter("Etc/GMT+8", Date.parse("2027-01-12T08:00:00Z"));

    expect(dates.formatLongDate("2027-03-10")).toBe("10 March");
  });

  it("uses the phone's time zone for a name that the phone does not know", () => {
    const now = new Date(2027, 0, 12, 8, 30).getTime();

    expect(createDateFormatter("Europe/Unknown", now).formatDateTime(now)).toBe("Today 08:30");
  });

  it.each([
    ["2027-01-10", "2 days overdue"],
    ["2027-01-13", "Due tomorrow"],
    ["2027-01-22", "Due 22 Jan"],
    ["2028-01-22", "Due 22 Jan 2028"],
  ])("describes the due date %s on 12 January as %s", (date, expected) => {
    expect(createDateFormatter("UTC", Date.parse("2027-01-12T08:00:00Z")).formatDueDate(date)).toBe(
      expected,
    );
  });

  it("shows a time in the organisation's zone", () => {
    const dates = createDateFormatter("Asia/Tokyo", Date.parse("2027-01-12T08:00:00Z"));

    expect(dates.formatDateTime("2027-01-11T23:12:00Z")).toBe("Today 08:12");
  });
});

describe("numbers", () => {
  it.each([
    ["2,55", 2.55],
    [" -0.1 ", -0.1],
    [".5", 0.5],
    ["0", 0],
    ["1000000.001", 1000000.001],
  ])("parses %j as %d", (text, expected) => {
    expect(parseNumberText(text)).toBe(expected);
  });

  it.each(["", "-", "1,250.5", "1e3", "12 mm", "0.12345678901234567891"])("refuses %j", (text) => {
    expect(parseNumberText(text)).toBeUndefined();
  });

  it("writes a small number without an exponent", () => {
    expect(toNumberText(0.0000001)).toBe("0.0000001");
  });
});

it("escapes user text in a printed page, but not nested markup", () => {
  const page = html`<p>${'<img src="x">'}${[html`<br />`]}</p>`;

  expect(page.text).toBe("<p>&lt;img src=&quot;x&quot;&gt;<br /></p>");
});

it("takes initials from the first and last name", () => {
  expect(getInitials(" mira van Haddad")).toBe("MH");
});
