import fc from "fast-check";
import { expect, it } from "vitest";

import { sampleContent, sampleLine, sampleUser } from "../testing/samples";
import { prose } from "./fields";
import { quoteContentSchema } from "./quote";
import { profileSchema } from "./user";

it.each([
  [{ clientSnapshot: { name: " \u200b " } }, "clientSnapshot.name"],
  [{ items: [] }, "items"],
  [{ items: Array(201).fill(sampleLine()) }, "items"],
  [{ items: [sampleLine({ quantity: 0 })] }, "items.0.quantity"],
  [{ items: [sampleLine({ quantity: 1.0001 })] }, "items.0.quantity"],
  [{ items: [sampleLine({ unitPrice: -1 })] }, "items.0.unitPrice"],
  [{ items: [sampleLine({ quantity: 1000, unitPrice: 1_000_000 })] }, "items"],
  [{ notes: "a".repeat(5001) }, "notes"],
  [{ validityDays: 366 }, "validityDays"],
])("refuses bad content, naming the field (%#)", (changes, field) => {
  const { error } = quoteContentSchema.safeParse({ ...sampleContent(), ...changes });
  expect(error.issues.map((issue) => issue.path.join("."))).toEqual([field]);
});

it("refuses a Pix key of another type", () => {
  const { error } = profileSchema.safeParse({ ...sampleUser(), pixKeyType: "cpf" });
  expect(error.issues[0].path).toEqual(["pixKey"]);
});

it("cleans any text into something PostgreSQL stores, once and for all", () => {
  const anyUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(
      fc.string({ unit: fc.oneof(anyUnit, fc.constantFrom("\0", "\r", "😀")) }),
      (text) => {
        const clean = prose(1000).parse(text);
        expect(clean.isWellFormed() && !clean.includes("\0")).toBe(true);
        expect(prose(1000).parse(clean)).toBe(clean);
      },
    ),
  );
});
