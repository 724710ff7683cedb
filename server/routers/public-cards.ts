import { Router, type Request, type Response } from "express";

import type { Services } from "../services/services";
import { renderCardPage } from "../templates/card-page";
import { visitorOf } from "./cookies";
import { sendPage, showDeadLink } from "./pages";
import { lookupKey } from "./requests";

export function publicCardsRouter({ cards }: Services) {
  const slugOf = (request: Request) => lookupKey(request.params.slug, "card").toLowerCase();

  async function open(request: Request) {
    const slug = slugOf(request);
    return { slug, ...(await cards.bySlug(slug)) };
  }

  async function sendCardPage(request: Request, response: Response) {
    const card = await open(request);
    // Named now, so that two quick loads do not report as two strangers.
    visitorOf(request, response);
    sendPage(request, response, (context) => renderCardPage({ card, ...context }));
  }

  return Router()
    .get("/c/:slug", sendCardPage, showDeadLink("cardMissing"))
    .get("/public/cards/:slug", async (request, response) => {
      response.json(await open(request));
    })
    .post("/public/cards/:slug/view", async (request, response) => {
      await cards.countView(slugOf(request), visitorOf(request, response));
      response.status(204).end();
    });
}
