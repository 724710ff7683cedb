import { cardContentSchema } from "@shared/model/card";
import { profileSchema } from "@shared/model/user";

import { SELF } from "../storage/tables";
import { stage } from "../sync/outbox";
import type { Account } from "../types";
import type { Workspace } from "./workspace";

type Business = Pick<Account, "saveProfile" | "saveCard">;

export function businessRecords({ edit, state, environment }: Workspace): Business {
  const put = (path: string, fields: object) =>
    ({ method: "PUT", path, body: { ...fields, uploadId: environment.newId() } }) as const;

  return {
    saveProfile: (changes) =>
      edit((tx) => {
        const { user } = state.getState();
        const profile = profileSchema.parse({ ...user, ...changes });
        const record = { ...user, ...profile };
        const label = profile.businessName;
        return stage(tx, { type: "profile", id: SELF, label, record }, put("/profile", profile));
      }),

    saveCard: (given) =>
      edit((tx) => {
        const { user, card } = state.getState();
        const content = cardContentSchema.parse(given);
        const record = { ownerUid: user.uid, slug: null, views: 0, ...card, ...content };
        const label = content.name;
        return stage(tx, { type: "card", id: SELF, label, record }, put("/card", content));
      }),
  };
}
