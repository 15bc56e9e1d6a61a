import { clinicForEachTest } from "../tests/support/stand-in-clinic";

const clinic = clinicForEachTest();

async function signIn(username: string, password: string) {
  const { body } = await clinic.as(username, password)("GET", "me");
  return body.message ?? body.username;
}

test("takes a username in any case, and a password with accents and colons", async () => {
  expect(await signIn("NURSE", "pässword: 1")).toBe("nurse");
});

test("gives a wrong password, an unknown user and no credentials the same answer", async () => {
  expect([
    await signIn("nurse", "wrong"),
    await signIn("nobody", "wrong"),
    await signIn("", ""),
  ]).toEqual(Array(3).fill("Unauthorized"));
});

test("locks a username for 15 minutes after 10 failures", async () => {
  await signIn("nurse", "pässword: 1");
  const answers = await Promise.all(
    Array.from({ length: 12 }, (_, at) => signIn("nurse", `wrong ${at}`)),
  );
  expect(answers.filter((answer) => answer === "Unauthorized")).toHaveLength(
    10,
  );
  expect(await signIn("nurse", "pässword: 1")).toBe("Account locked");
  expect(await signIn("manager", "password 2")).toBe("manager");
  clinic.clock.now += 15 * 60_000;
  expect(await signIn("nurse", "pässword: 1")).toBe("nurse");
});

test("does not lock a user who sends many requests at once", async () => {
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => signIn("manager", "password 2")),
  );
  expect(new Set(answers)).toEqual(new Set(["manager"]));
});

test("applies a new password, and a disabling, to the next request", async () => {
  await signIn("manager", "password 2");
  await clinic.merge({ users: [{ id: "userManager", password: "new" }] });
  expect(await signIn("manager", "password 2")).toBe("Unauthorized");
  await clinic.merge({ users: [{ id: "userManager", disabled: true }] });
  expect(await signIn("manager", "new")).toBe("Account disabled");
});

test("leaves imports and the list of users to an administrator", async () => {
  expect(
    (
      await clinic.manager("POST", "metadata", {
        users: [{ id: "userManager", authorities: ["ALL"] }],
      })
    ).status,
  ).toBe(403);
  expect((await clinic.manager("GET", "users")).status).toBe(403);
  expect(
    JSON.stringify((await clinic.admin("GET", "users")).body),
  ).not.toContain("scrypt");
});

test("does not let the real user's requests reset a guesser's count", async () => {
  for (let guess = 0; guess < 10; guess += 1) {
    expect(await signIn("nurse", "pässword: 1")).toBe("nurse");
    await signIn("nurse", `wrong ${guess}`);
  }
  expect(await signIn("nurse", "one more")).toBe("Account locked");
});
