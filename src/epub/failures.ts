import { Failure } from '@/lib/failure'

export const notAnEpub = (cause: string) => new Failure('This file is not an EPUB', cause)

export const damagedEpub = (cause: string) => new Failure('This EPUB is damaged', cause)

export const protectedEpub = (cause: string) =>
  new Failure('This EPUB is protected by DRM', `${cause} Only DRM-free books can be read.`)

export const overLimit = (limit: string, name?: string) =>
  new Failure(`This EPUB is over the limit of ${limit}`, name)
