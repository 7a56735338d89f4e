import type { PhotoFiles } from '../../src/device/types';

export class InMemoryPhotoFiles implements PhotoFiles {
  readonly files = new Map<string, Uint8Array>();
  /** The photo picker's files, by URI. */
  readonly temporaryFiles = new Map<string, Uint8Array>();
  directoryUri = 'file:///container/photos/';

  getUri(fileName: string): string {
    return `${this.directoryUri}${fileName}`;
  }

  async listFileNames(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async hasFile(fileName: string): Promise<boolean> {
    return this.files.has(fileName);
  }

  async copyFile(sourceUri: string, fileName: string): Promise<void> {
    const bytes =
      this.temporaryFiles.get(sourceUri) ??
      (await this.readFile(sourceUri.replace(this.directoryUri, '')));
    this.files.set(fileName, bytes);
  }

  async readFile(fileName: string): Promise<Uint8Array> {
    const bytes = this.files.get(fileName);
    if (!bytes) throw new Error(`The file ${fileName} does not exist`);
    return bytes;
  }

  async writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
    this.files.set(fileName, bytes);
  }

  async removeFile(fileName: string): Promise<void> {
    this.files.delete(fileName);
  }
}
