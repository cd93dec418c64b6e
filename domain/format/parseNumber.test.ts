import { parseNumber } from "./parseNumber";

describe("parseNumber", () => {
  it.each([
    ["312.5", 312.5],
    ["1,250", 1250],
    ["1 250.5", 1250.5],
    ["12,5", 12.5],
    [" 80 L ", 80],
    ["11.5 L/100km", 11.5],
    ["420km", 420],
    [".5", 0.5],
    ["0", 0],
  ])("parses %j", (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  it.each(["", "L", "-5", "1e3", "1.2.3", "12,3456", "0,125", "80 gal"])("rejects %j", (text) => {
    expect(parseNumber(text)).toBeNull();
  });
});
