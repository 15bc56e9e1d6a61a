import { Linking, Platform } from "react-native";

import { smsLink } from "@shared/rules/sms/gateway";

/** Opens the system's composer with the text filled in. It cannot tell whether the user sends it. */
export async function openComposer(
  number: string,
  text: string,
): Promise<void> {
  await Linking.openURL(smsLink(Platform.OS, number, text));
}
