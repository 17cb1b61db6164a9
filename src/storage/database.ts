import { keyValue } from '@/platform/keyValue'
import { createDatabase } from './createDatabase'

export const database = createDatabase(keyValue)
