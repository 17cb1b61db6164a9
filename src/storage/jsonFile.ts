import type * as v from 'valibot'
import { Failure } from '@/lib/failure'
import { files } from '@/platform/files'
import { decode, encode } from './records'

/** Anything too bulky for a record is a file with the same versioned wrapper. */
export const writeJsonFile = (path: string, data: unknown) => files.write(path, encode(data))

export async function readJsonFile<T>(path: string, schema: v.GenericSchema<unknown, T>) {
  const data = decode(schema, await files.readText(path))
  if (data === undefined) throw new Failure('A stored file is damaged', path)
  return data
}
