import { existsSync } from 'node:fs';
import * as disk from 'node:fs/promises';

/**
 * react-native-fs on this machine's disk, with its habits: a download resolves on an HTTP error and
 * writes straight to its destination, and on iOS one that breaks off never settles.
 */
export function fileSystemNative(platform) {
  const jobs = [];

  async function download({ fromUrl, toFile, begin, progress, resumable }, signal) {
    try {
      const reply = await fetch(fromUrl, { signal });
      const contentLength = Number(reply.headers.get('content-length') ?? -1);
      let bytesWritten = 0;
      if (reply.ok)
        begin({ contentLength, headers: { 'Content-Type': reply.headers.get('content-type') } });
      for await (const chunk of reply.ok ? reply.body : []) {
        await disk.appendFile(toFile, chunk);
        progress({ contentLength, bytesWritten: (bytesWritten += chunk.length) });
      }
      return { statusCode: reply.status, bytesWritten };
    } catch (error) {
      if (platform === 'android') throw error;
      return new Promise(() => resumable?.());
    }
  }

  return {
    downloadFile(options) {
      const job = new AbortController();
      return { jobId: jobs.push(job) - 1, promise: download(options, job.signal) };
    },
    stopDownload: jobId => jobs[jobId].abort(),
    getFSInfo: jest.fn(async () => ({ freeSpace: 1e9 })),
    exists: async path => existsSync(path),
    mkdir: jest.fn(path => disk.mkdir(path, { recursive: true })),
    unlink: path => disk.rm(path, { recursive: true }),
    moveFile: (from, to) =>
      existsSync(to) ? Promise.reject(new Error('Exists')) : disk.rename(from, to),
    readdir: disk.readdir,
    readFile: disk.readFile,
    writeFile: disk.writeFile,
    stat: disk.stat,
  };
}
