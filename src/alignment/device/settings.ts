import * as v from 'valibot'
import { database } from '@/storage/database'

export const alignmentSettings = database.setting(
  'alignment',
  v.object({ automatic: v.optional(v.boolean(), true) }),
)
