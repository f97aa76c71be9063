import { open } from 'node:fs/promises';

/** Lets a test stand between the connector and the moment that a file reaches the disk. */
export async function spyOnDisk() {
  const file = await open(process.execPath);
  await file.close();
  return jest.spyOn(Object.getPrototypeOf(file), 'sync');
}

/** Until `mockRestore`. Like Node's own, the error quotes a path. */
export const fillDisk = async () =>
  (await spyOnDisk()).mockRejectedValue(
    Object.assign(new Error("ENOSPC: no space left, write 'Divya Iyer.pdf'"), { code: 'ENOSPC' })
  );
