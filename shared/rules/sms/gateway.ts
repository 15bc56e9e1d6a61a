/** A phone number or short code without its spacing, `""` for none, or `null` if it is neither. */
export function readGatewayNumber(text: string): string | null {
  const number = text.replace(/[\s().-]/g, "");
  return text.trim() === "" || /^\+?\d{3,15}$/.test(number) ? number : null;
}

/** Android takes the text after `?` and iOS after `&`. A browser may be on either. */
export function smsLink(
  platform: string,
  number: string,
  text: string,
): string {
  const joint = { android: "?", ios: "&" }[platform] ?? "?&";
  return `sms:${number}${joint}body=${encodeURIComponent(text)}`;
}
