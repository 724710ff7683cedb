import { rateLimit, type Options } from "express-rate-limit";

import { ApiError } from "../services/errors";

/** Requests a minute. A carrier puts thousands of phones behind one address. */
const PER_MINUTE = {
  /** A first sync fetches every signature, and a week offline replays every edit. */
  account: 3_000,
  visits: 1_200,
  signIns: 120,
  /** Each of these decodes an image. */
  approvals: 60,
  images: 120,
};

/** `factor` multiplies every limit. The counts are this process's own. */
export function rateLimits(factor: number) {
  const limiter = (perMinute: number, options?: Partial<Options>) =>
    rateLimit({
      windowMs: 60_000,
      limit: Math.ceil(perMinute * factor),
      legacyHeaders: false,
      handler(_request, response, next) {
        response.set("Retry-After", "60");
        next(new ApiError("tooManyRequests", "Too many requests. Try again in a minute"));
      },
      ...options,
    });
  const byAccount: Partial<Options> = {
    keyGenerator: (_request, response) => String(response.locals.ownerId),
  };
  return {
    account: limiter(PER_MINUTE.account, byAccount),
    images: limiter(PER_MINUTE.images, byAccount),
    visits: limiter(PER_MINUTE.visits),
    signIns: limiter(PER_MINUTE.signIns),
    approvals: limiter(PER_MINUTE.approvals),
  };
}
export type RateLimits = ReturnType<typeof rateLimits>;
