import { withSource } from '@/lib/bytes'
import { picking } from '@/platform/picking'
import { showToast } from '@/ui/toast'
import { attachEpub } from './attach'

/** False when the user cancels. */
export async function pickAndAttach(bookId: string): Promise<boolean> {
  const [file] = await picking.pickFiles('epub')
  if (!file) return false
  try {
    await withSource(file.open(), (source) => attachEpub(bookId, source))
  } finally {
    file.copy?.discard()
  }
  showToast({ message: 'EPUB attached' })
  return true
}
