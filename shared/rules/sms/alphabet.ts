/** The GSM 03.38 alphabet. Its extension characters take two places each. */
const BASIC =
  "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà";
const EXTENSION = "\f^{}\\[~]|€";

export interface SmsSize {
  used: number;
  limit: number;
}

/** One character outside the alphabet makes the phone send the whole text as UCS-2. */
export function smsSize(text: string): SmsSize {
  let used = 0;
  for (const character of text) {
    if (BASIC.includes(character)) used += 1;
    else if (EXTENSION.includes(character)) used += 2;
    else return { used: text.length, limit: 70 };
  }
  return { used, limit: 160 };
}

export function fitsOneSms(text: string): boolean {
  const { used, limit } = smsSize(text);
  return used <= limit;
}
