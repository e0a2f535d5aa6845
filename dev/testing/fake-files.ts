import type { FileService } from '@/services/files';

export class FakeFiles implements FileService {
  readonly contentByPath = new Map<string, string>();
  documentUri = 'file:///documents';
  isDiskFull = false;

  async findUri(path: string): Promise<string | null> {
    return this.contentByPath.has(path) ? `${this.documentUri}/${path}` : null;
  }

  async getByteCount(path: string): Promise<number> {
    return Buffer.byteLength(this.contentByPath.get(path) ?? '');
  }

  async readText(path: string): Promise<string> {
    const text = this.contentByPath.get(path);
    if (text === undefined) throw new Error(`File ${path} does not exist`);
    return text;
  }

  async writeText(path: string, text: string): Promise<void> {
    if (this.isDiskFull) throw new Error(`No space left to write ${path}`);
    this.contentByPath.set(path, text);
  }

  async copyFile(sourceUri: string, path: string): Promise<void> {
    if (this.isDiskFull) throw new Error(`No space left to write ${path}`);
    this.contentByPath.set(path, `Copy of ${sourceUri}`);
  }

  async deleteFile(path: string): Promise<void> {
    this.contentByPath.delete(path);
  }

  async listFiles(directoryPath: string): Promise<string[]> {
    return [...this.contentByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
