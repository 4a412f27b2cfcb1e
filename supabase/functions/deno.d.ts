// The part of Deno that the functions use, so that the project's one type check covers them too.
declare namespace Deno {
  const env: { get(name: string): string | undefined };
  function serve(handler: (request: Request) => Promise<Response>): unknown;
  function readFile(path: URL): Promise<Uint8Array<ArrayBuffer>>;
}
