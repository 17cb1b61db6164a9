import * as v from 'valibot'
import { database } from '@/storage/database'

/** Lookups of public markers and public-domain text. Off until the user turns them on. */
export const networkSettings = database.setting(
  'network',
  v.object({
    lookups: v.optional(v.boolean(), false),
    /** Empty means the build's own address, if it has one. */
    markerAddress: v.optional(v.string(), ''),
    catalogueAddress: v.optional(v.string(), ''),
  }),
)

export const markerAddress = (): string =>
  networkSettings.get().markerAddress || (process.env.EXPO_PUBLIC_MARKER_ADDRESS ?? '')

export const catalogueAddress = (): string =>
  networkSettings.get().catalogueAddress ||
  (process.env.EXPO_PUBLIC_CATALOGUE_ADDRESS ?? 'https://gutendex.com')
