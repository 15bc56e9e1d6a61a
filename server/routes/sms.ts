import { Router } from "express";
import { z } from "zod";

import { hasAuthority } from "@shared/rules/catalog";

import type { Backend } from "../services/backend";
import { receiveSms } from "../services/receive-sms";
import { parseInput, Refusal } from "../services/refusal";
import { callerOf } from "./authenticate";

const inbound = z.object({
  originator: z.string().min(1),
  text: z.string().min(1).max(5000),
});

export function smsRoutes(backend: Backend): Router {
  return Router().post("/sms/inbound", async (request, response) => {
    if (!hasAuthority(callerOf(request).user, "F_MOBILE_SETTINGS"))
      throw new Refusal(
        403,
        "Only an account with F_MOBILE_SETTINGS may deliver SMS",
      );
    const { query } = request;
    const { originator, text } = parseInput(
      inbound,
      query.message === undefined
        ? request.body
        : { originator: query.originator, text: query.message },
    );
    const { accepted, problems } = await receiveSms(backend, originator, text);
    // As on DHIS2, a message that was received gets 200 whatever it held, so no gateway repeats it.
    response.json({
      httpStatus: "OK",
      httpStatusCode: 200,
      status: problems.length > 0 ? "WARNING" : "OK",
      message: [`Values accepted: ${accepted}`, ...problems].join(". "),
    });
  });
}
