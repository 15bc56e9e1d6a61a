export const sms = { send: "Send by SMS" };
