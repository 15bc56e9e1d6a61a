import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";

const COST = 2 ** 15;

function derive(password: string, salt: string, cost: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(
      password.normalize(),
      salt,
      32,
      { cost, maxmem: cost * 2048 },
      (error, key) => (error ? reject(error) : resolve(key)),
    );
  });
}

/** `scrypt$<cost>$<salt>$<key>`. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString("hex");
  const key = await derive(password, salt, COST);
  return ["scrypt", COST, salt, key.toString("hex")].join("$");
}

/** With no hash it takes as long to say no, so that timing does not reveal who has an account. */
export async function verifyPassword(
  password: string,
  hash = "",
): Promise<boolean> {
  const [, cost = COST, salt = "", key] = hash.split("$");
  const derived = await derive(password, salt, Number(cost));
  return key !== undefined && timingSafeEqual(derived, Buffer.from(key, "hex"));
}

export function generatePassword(): string {
  return randomBytes(12).toString("base64url");
}
