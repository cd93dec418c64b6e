import { getClientKey } from "./getClientKey";

test.each([
  ["192.0.2.1, 198.51.100.7", "198.51.100.7"],
  ["::ffff:198.51.100.7", "::ffff:198.51.100.7"],
  ["2001:db8:1:2:a:b:c:d", "2001:db8:1:2"],
  ["2001:db8:1::5", "2001:db8:1:0"],
  ["2001:db8::a:b:c:d", "2001:db8:0:0"],
  ["2001:db8::2:a:b:c:d", "2001:db8:0:2"],
  [undefined, ""],
])("the key of %j is %j", (forwardedFor, expected) => {
  expect(getClientKey(forwardedFor)).toBe(expected);
});
