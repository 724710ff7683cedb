import { hash, randomBytes } from "node:crypto";

export const randomToken = () => randomBytes(24).toString("base64url");
export const sha256Hex = (text: string) => hash("sha256", text);
