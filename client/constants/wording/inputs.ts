import type { ValueProblem } from "@shared/rules/value-types";

export const inputs = {
  yes: "Yes",
  no: "No",
  clear: "Clear",
  done: "Done",
  blank: "blank",
  unsupported: "Files and photos are not yet supported",
  pick: (name: string): string => `Pick ${name}`,
  years: "Or age in years",
  inYears: (name: string): string => `${name}, in years`,
  latitude: "Latitude",
  longitude: "Longitude",
  hints: {
    DATE: "YYYY-MM-DD",
    AGE: "Birth date, YYYY-MM-DD",
    DATETIME: "YYYY-MM-DD HH:MM",
    TIME: "HH:MM",
    COORDINATE: "[longitude,latitude]",
    PERCENTAGE: "%",
  } as Record<string, string | undefined>,
};

export const valueProblems: Record<ValueProblem, string> = {
  notInteger: "Enter a whole number.",
  integerTooBig: "This is too large: whole numbers go up to 2147483647.",
  notPositive: "Enter a whole number above 0.",
  notNegative: "Enter a whole number below 0.",
  negative: "Enter 0 or more.",
  notNumber: "Enter a number.",
  notPercentage: "Enter a number from 0 to 100.",
  notUnitInterval: "Enter a number from 0 to 1.",
  ambiguousNumber:
    "The mark could mean thousands or decimals. Leave it out for thousands, or use a point for decimals.",
  notYesOrNo: "Choose Yes or No.",
  notYes: "Tick it, or leave it empty.",
  notDate: "Enter a real date, as YYYY-MM-DD.",
  ambiguousDate:
    "The day and month could be either way round. Enter it as YYYY-MM-DD.",
  futureDate: "The date cannot be in the future.",
  notDateTime: "Enter a date and time, as YYYY-MM-DD HH:MM.",
  notTime: "Enter a time, such as 14:30.",
  notCoordinate:
    "Enter a longitude from -180 to 180 and a latitude from -90 to 90.",
  notPhoneNumber: "Enter a phone number of at least 6 digits.",
  notEmail: "Enter an email address, such as name@example.org.",
  notUrl: "Enter a web address that starts with https://.",
  notLetter: "Enter one letter.",
  notUsername: "Enter a username of at least 4 letters or digits.",
  notId: "Choose one from the list.",
  notOption: "This is not one of the choices. Choose again.",
  tooLong: "This is too long: the limit is 50,000 characters.",
  badCharacter: "This holds a character that cannot be stored. Type it again.",
};
