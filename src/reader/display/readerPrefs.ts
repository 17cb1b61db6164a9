import { inBackground } from '@/lib/failure'
import { database } from '@/storage/database'
import { PrefsSchema, type ReaderPrefs } from './prefs'

export const readerPrefs = database.setting('reader', PrefsSchema)

export const changePrefs = (change: Partial<ReaderPrefs>) =>
  inBackground(readerPrefs.update(change))
