/** A caller of the API with a bearer token, or a browser with its cookies. */
export function caller(url: string, token?: string) {
  const cookies = new Map<string, string>();

  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const asIs = body === undefined || body instanceof FormData || typeof body === "string";
    const response = await fetch(url + path, {
      method,
      redirect: "manual",
      body: asIs ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined &&
          !(body instanceof FormData) && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(cookies.size > 0 && { Cookie: [...cookies.values()].join("; ") }),
        ...headers,
      },
    });
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split("=")[0]!, cookie.split(";")[0]!);
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  return {
    token,
    send,
    get: (path: string, headers = {}) => send("GET", path, undefined, headers),
    put: (path: string, body: unknown) => send("PUT", path, body),
    patch: (path: string, body: unknown) => send("PATCH", path, body),
    post: (path: string, body: unknown = {}) => send("POST", path, body),
    delete: (path: string) => send("DELETE", path),
    upload: (path: string, bytes: Buffer) => send("PUT", path, formWith(bytes)),
  };
}
export type Caller = ReturnType<typeof caller>;

export function formWith(bytes: Buffer, field = "file") {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)], { type: "image/png" }), "image.png");
  return form;
}
