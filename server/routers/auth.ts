import { Router } from "express";

import { signInSchema } from "@shared/sync/requests";

import type { IdentityVerifier } from "../services/google";
import type { Services } from "../services/services";
import { markAsOwner } from "./cookies";
import type { RateLimits } from "./rate-limits";
import { readJson } from "./requests";

export function authRouter({ accounts }: Services, verify: IdentityVerifier, limits: RateLimits) {
  return Router().post("/auth/google", limits.signIns, readJson, async (request, response) => {
    const reply = await accounts.signIn(await verify(signInSchema.parse(request.body)));
    markAsOwner(response, reply.links.ownerKey);
    response.json(reply);
  });
}
