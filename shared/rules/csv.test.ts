import { toCsv } from "./csv";

test("quotes separators and leaves a missing cell empty", () => {
  expect(toCsv([["a,b", 'say "hi"', "x\ny", null, 3], ["z"]])).toBe(
    '"a,b","say ""hi""","x\ny",,3\r\nz\r\n',
  );
});

test("disarms formulas and keeps negative numbers", () => {
  expect(toCsv([["=1+1", " @SUM(A1)", "-2+3", "+1", "-2.5", -4]])).toBe(
    "'=1+1,' @SUM(A1),'-2+3,'+1,-2.5,-4\r\n",
  );
});
