import type { AddressProblem } from "@shared/rules/server-address";

import { plural } from "./plural";

export const signIn = {
  subtitle: "Sign in once with a connection. After that it all works offline.",
  server: "Server URL",
  serverHint: "dhis.example.org",
  username: "Username",
  password: "Password",
  showPassword: "Show what I typed",
  submit: "Sign in",
  checking: "Signing in…",
  downloading: "Downloading your forms…",
  address: {
    notAnAddress: "Enter the server's address, such as dhis.example.org.",
    needsHttps:
      "Use an https:// address. Plain http:// would show your password to the network.",
    hasPassword: "Enter the address alone, without a name or password in it.",
  } satisfies Record<AddressProblem, string>,
  usernameMissing: "Enter your username.",
  passwordMissing: "Enter your password.",
  incorrect: "Incorrect credentials",
  needsConnection: "First sign-in requires a connection",
  noAnswer:
    "First sign-in requires a connection, and this server did not answer. Check the address and your signal.",
  notAServer:
    "There is no health data server at this address. Check it, including any part after the host name.",
  wait: (seconds: number): string =>
    `Too many wrong passwords. Try again in ${plural(seconds, "second")}, or sign in online.`,
  pageNeedsHttps:
    "This page needs HTTPS. Over plain HTTP a browser cannot protect your password.",
  otherUser:
    "This username now belongs to another user on the server. Your data has not been sent.",
  again: {
    title: "Sign in online",
    refused:
      "The server did not accept your password. Sign in online to sync. Your changes are saved.",
    missing: "Enter your password to sync. Your changes are saved.",
  },
};
