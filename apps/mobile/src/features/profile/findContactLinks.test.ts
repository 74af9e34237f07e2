import { findContactLinks } from "./findContactLinks";

it.each([
  ["Write to help@example.com.", ["mailto:help@example.com"]],
  ["Nadia, +44 20 7946 0958, 8 to 16", ["tel:+442079460958"]],
  ["help+1234567@example.com", ["mailto:help+1234567@example.com"]],
  ["Extension 4410, room 12", []],
])("finds the links in %j", (supportContact, expected) => {
  expect(findContactLinks(supportContact).map(({ url }) => url)).toEqual(expected);
});
