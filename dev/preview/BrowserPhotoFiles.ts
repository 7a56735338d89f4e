import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { PhotoFiles } from '../../src/device/types';

const store = createStore('zhuxing-photos', 'files');

/** Photos in IndexedDB. Each has an object URL from the start, because `getUri` is synchronous. */
export class BrowserPhotoFiles implements PhotoFiles {
  private constructor(private readonly objectUrls: Map<string, string>) {}

  static async open(): Promise<BrowserPhotoFiles> {
    const files = await entries<string, Blob>(store);
    return new BrowserPhotoFiles(
      new Map(files.map(([name, blob]) => [name, URL.createObjectURL(blob)])),
    );
  }

  getUri(fileName: string): string {
    return this.objectUrls.get(fileName) ?? `blob:missing/${fileName}`;
  }

  async listFileNames(): Promise<string[]> {
    return [...this.objectUrls.keys()];
  }

  async hasFile(fileName: string): Promise<boolean> {
    return this.objectUrls.has(fileName);
  }

  async copyFile(sourceUri: string, fileName: string): Promise<void> {
    await this.writeFile(fileName, await fetchBytes(sourceUri));
  }

  readFile(fileName: string): Promise<Uint8Array> {
    return fetchBytes(this.getUri(fileName));
  }

  async writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
    const blob = new Blob([new Uint8Array(bytes)]);
    await set(fileName, blob, store);
    this.objectUrls.set(fileName, URL.createObjectURL(blob));
  }

  async removeFile(fileName: string): Promise<void> {
    await del(fileName, store);
    this.objectUrls.delete(fileName);
  }

  clear(): Promise<void> {
    return clear(store);
  }
}

async function fetchBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}
