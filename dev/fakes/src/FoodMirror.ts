import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { zipSync } from 'fflate';

interface MirrorFile {
  content: Uint8Array;
  modifiedTimeMs?: number;
  /** The connection closes when a response reaches this offset of `content`. */
  failureOffset?: number;
}

/** A loopback stand-in for the download sites of USDA, Open Food Facts and MenuStat. */
export class FoodMirror {
  /** Files by URL path. The USDA download page and the delta index are derived from them. */
  readonly files = new Map<string, MirrorFile>();
  /** The file name and the first byte offset of each download. */
  readonly downloads: { fileName: string; offset: number }[] = [];
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  /** Returns the value for the `--mirror` option. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  close(): void {
    this.server.close().closeAllConnections();
  }

  /** Adds an uncompressed ZIP with one CSV file per entry of `tables`, and returns its bytes. */
  publishUsdaRelease(name: string, tables: Record<string, string>): Buffer {
    const entries = Object.entries(tables).map(
      ([table, text]) => [`${name}/${table}.csv`, Buffer.from(text)] as const,
    );
    const content = Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));
    this.files.set(`/fdc-datasets/${name}.zip`, { content });
    return content;
  }

  private listPaths(prefix: string): string[] {
    return [...this.files.keys()].filter((filePath) => filePath.startsWith(prefix));
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse): unknown {
    const [urlPath = ''] = (request.url ?? '').split('?');
    if (urlPath === '/download-datasets')
      return response.end(
        this.listPaths('/fdc-datasets/')
          .map((href) => `<a href="${href}">CSV</a>`)
          .join(''),
      );
    if (urlPath === '/data/delta/index.txt')
      return response.end(
        this.listPaths('/data/delta/')
          .map((name) => path.posix.basename(name))
          .reverse()
          .join('\n'),
      );
    const file = this.files.get(urlPath);
    if (!file) return response.writeHead(404).end();

    const { content, modifiedTimeMs = 0, failureOffset } = file;
    const offset = Number(/\d+/.exec(request.headers.range ?? '')?.[0] ?? 0);
    if (offset >= content.length) return response.writeHead(416).end();
    response.writeHead(offset > 0 ? 206 : 200, {
      'content-length': content.length - offset,
      'last-modified': new Date(modifiedTimeMs).toUTCString(),
      ...(offset > 0 && {
        'content-range': `bytes ${offset}-${content.length - 1}/${content.length}`,
      }),
    });
    if (request.method === 'HEAD') return response.end();
    this.downloads.push({ fileName: path.posix.basename(urlPath), offset });
    if (failureOffset === undefined) return response.end(content.subarray(offset));
    return response.write(content.subarray(offset, failureOffset), () => response.socket?.end());
  }
}
