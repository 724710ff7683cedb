import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { amountInWords } from "./amount-in-words";
import { dayInBrasilia, formatTime, readDay } from "./calendar";
import { formatBrl, readCents } from "./money";
import { formatPhone, readPhone, whatsappLink } from "./phone";
import { pixPayload, readPixKey } from "./pix";
import { formatQuantity, readThousandths } from "./quantity";
import { formatTaxId, readTaxId } from "./tax-id";

describe("money", () => {
  it.each([
    ["1.250,50", 125050],
    ["1250.5", 125050],
    ["1,250.50", 125050],
    ["1 250,50", 125050],
    ["1.250", 125000],
    ["R$ 25", 2500],
    [" r$25, ", 2500],
    ["25 reais", 2500],
    [",5", 50],
    ["0", 0],
  ])("reads %j", (typed, cents) => expect(readCents(typed)).toEqual({ ok: true, scaled: cents }));

  it.each([
    ["", "empty"],
    ["-5", "negative"],
    ["1,250", "tooManyDecimals"],
    ["1.2.3", "notANumber"],
    ["2 5", "notANumber"],
    ["1e3", "notANumber"],
    [",", "notANumber"],
  ])("refuses %j", (typed, problem) => expect(readCents(typed)).toEqual({ ok: false, problem }));

  it("reads back whatever it formats", () => {
    fc.assert(
      fc.property(fc.nat(999_999_999), (cents) => {
        expect(readCents(formatBrl(cents))).toEqual({ ok: true, scaled: cents });
      }),
    );
  });

  it("writes the spec's example in words", () => {
    expect(amountInWords(15020)).toBe("cento e cinquenta reais e vinte centavos");
  });

  it("loses no cent to floating point when writing in words", () => {
    fc.assert(
      fc.property(fc.nat(9_999_999), fc.integer({ min: 1, max: 99 }), (reais, cents) => {
        expect(amountInWords(reais * 100 + cents).endsWith(amountInWords(cents))).toBe(true);
      }),
    );
  });
});

describe("quantities", () => {
  it("will not guess whether 1.250 is a thousand", () => {
    expect(readThousandths("1.250")).toEqual({ ok: false, problem: "ambiguous" });
    expect(readThousandths("0.250")).toEqual({ ok: true, scaled: 250 });
  });

  it("reads back whatever it formats", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999_999 }), (scaled) => {
        expect(readThousandths(formatQuantity(scaled / 1000))).toEqual({ ok: true, scaled });
      }),
    );
  });
});

describe("phones", () => {
  it.each(["(11) 98765-4321", "011 98765 4321", "+55 11 98765‑4321", " 5511987654321 "])(
    "reads %j",
    (typed) => expect(readPhone(typed)).toBe("+5511987654321"),
  );

  it("refuses a number with no area code", () => expect(readPhone("98765-4321")).toBeNull());

  it("formats for print and for WhatsApp", () => {
    expect(formatPhone("+5511987654321")).toBe("(11) 98765-4321");
    expect(whatsappLink("+5511987654321", "a&b")).toBe("https://wa.me/5511987654321?text=a%26b");
  });
});

describe("CPF and CNPJ", () => {
  it.each(["529.982.247-25", "12.ABC.345/01DE-35"])("reads and formats %s", (masked) => {
    const taxId = readTaxId(` ${masked.toLowerCase()} `);
    expect(taxId).toBe(masked.replace(/\W/g, ""));
    expect(formatTaxId(taxId)).toBe(masked);
  });

  it("refuses a wrong check digit", () => expect(readTaxId("529.982.247-26")).toBeNull());
});

describe("Pix", () => {
  it("writes the central bank's example", () => {
    const key = "123e4567-e12b-12d1-a456-426655440000";
    expect(pixPayload({ key, name: "Fulano de Tal", city: "BRASILIA" })).toBe(
      "00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D",
    );
  });

  it("writes any amount to the cent, whatever the name and city", () => {
    const text = fc.string({ unit: "grapheme" });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999_999 }), text, text, (cents, name, city) => {
        const payload = pixPayload({ key: "a@example.com", name, city, cents });
        expect(payload).toContain(`${(cents / 100).toFixed(2)}5802BR`);
        expect(payload).toMatch(/^[ -~]+$/);
      }),
    );
  });

  it("has no code for nothing", () => {
    expect(pixPayload({ key: "a@example.com", name: "A", city: "B", cents: 0 })).toBeNull();
  });

  it.each([
    ["phone", "(11) 98765-4321", "+5511987654321"],
    ["cpf", "529.982.247-25", "52998224725"],
    ["cnpj", "12.abc.345/01de-35", "12ABC34501DE35"],
    ["email", " Teste@Example.com ", "teste@example.com"],
    ["random", "123E4567-E12B-12D1-A456-426655440000 ", "123e4567-e12b-12d1-a456-426655440000"],
    ["cpf", "teste@example.com", null],
    ["email", "52998224725", null],
  ])("reads a %s key typed as %j", (type, typed, key) => {
    expect(readPixKey(type, typed)).toBe(key);
  });
});

describe("calendar", () => {
  it("keeps Brasília time", () => {
    expect(dayInBrasilia("2027-01-07T02:59:00Z")).toBe("2027-01-06");
    expect(formatTime("2027-01-07T02:59:00Z")).toBe("23:59");
  });

  it.each([
    ["6/1/27", "2027-01-06"],
    ["06-01-2027", "2027-01-06"],
    ["06012027", "2027-01-06"],
    ["31/02/2027", null],
    ["01/13/2027", null],
  ])("reads %s", (typed, day) => expect(readDay(typed)).toBe(day));
});
