import * as v from 'valibot'
import { database } from '@/storage/database'

export const appearance = database.setting(
  'appearance',
  v.object({ theme: v.optional(v.picklist(['dark', 'light', 'system']), 'dark') }),
)
