import type * as v from 'valibot'
import { Failure } from '@/lib/failure'
import { files } from '@/platform/files'
import { decode, encode } from './records'

/** A stored file that is missing or makes no sense. Unlike a failed read, this will not pass. */
export class DamagedFile extends Failure {
  constructor(readonly path: string) {
    super('A stored file is damaged', path)
  }
}

/** Anything too bulky for a record is a file with the same versioned wrapper. */
export const writeJsonFile = (path: string, data: unknown) => files.write(path, encode(data))

export async function readJsonFile<T>(path: string, schema: v.GenericSchema<unknown, T>) {
  const text = await files.readText(path).catch(async (error) => {
    throw (await files.exists(path)) ? error : new DamagedFile(path)
  })
  const data = decode(schema, text)
  if (data === undefined) throw new DamagedFile(path)
  return data
}
