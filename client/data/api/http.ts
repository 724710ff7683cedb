import axios from "axios";

export interface HttpRequest {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  body?: object;
  /** A data URI, sent as the multipart field "file". */
  image?: string;
  token?: string;
  signal?: AbortSignal;
}

/** Resolves with any status, and rejects only when no reply came. */
export type Http = (request: HttpRequest) => Promise<{ status: number; body: unknown }>;

type AppendImage = (form: FormData, field: string, dataUri: string) => Promise<void>;

const TIMEOUT_MS = 20_000;
/** An image or a sync page can take this long on a weak signal and still be worth waiting for. */
const TRANSFER_TIMEOUT_MS = 90_000;

export function axiosHttp(baseURL: string, appendImage: AppendImage): Http {
  const client = axios.create({ baseURL, validateStatus: null });

  return async ({ method, path, body, image, token, signal }) => {
    const form = image ? new FormData() : null;
    if (form && image) await appendImage(form, "file", image);
    const { status, data } = await client.request<unknown>({
      method,
      url: path,
      data: form ?? body,
      signal,
      timeout: form || method === "GET" ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        // On Android, axios would label the form as URL-encoded.
        ...(form && { "Content-Type": "multipart/form-data" }),
      },
    });
    return { status, body: data };
  };
}
