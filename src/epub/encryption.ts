import type { Archive } from './archive'
import { protectedEpub } from './failures'
import { findAll } from './markup'
import { mediaTypeByName } from './mediaTypes'
import type { Obfuscation } from './obfuscation'
import { parseXml } from './parseMarkup'

const OBFUSCATIONS = new Map<string, Obfuscation>([
  ['http://www.idpf.org/2008/embedding', 'idpf'],
  ['http://ns.adobe.com/pdf/enc#RC', 'adobe'],
])

function lockOf(archive: Archive, listing: string) {
  if (listing.includes('readium.org/2014/01/lcp')) return 'It is locked with Readium LCP.'
  if (listing.includes('ns.adobe.com/adept')) return 'It is locked with Adobe DRM.'
  if (archive.find('META-INF/sinf.xml')) return 'It is locked with Apple FairPlay.'
  return 'Its content is encrypted.'
}

/** Refuses a book with DRM. Gives the fonts that are merely obfuscated, by href. */
export async function readEncryption(archive: Archive): Promise<Map<string, Obfuscation>> {
  const kobo = archive.find('rights.xml')
  if (kobo && (await archive.readText(kobo.name)).includes('<kdrm')) {
    throw protectedEpub('It is locked with Kobo DRM.')
  }
  const obfuscated = new Map<string, Obfuscation>()
  const entry = archive.find('META-INF/encryption.xml')
  const listing = entry ? await archive.readText(entry.name) : ''
  for (const data of findAll(parseXml(listing), 'EncryptedData')) {
    const algorithm = findAll(data, 'EncryptionMethod')[0]?.attributes.Algorithm ?? ''
    const uri = findAll(data, 'CipherReference')[0]?.attributes.uri ?? ''
    const href = archive.locate('', uri)?.href ?? ''
    const obfuscation = OBFUSCATIONS.get(algorithm.trim())
    if (obfuscation) obfuscated.set(href, obfuscation)
    // A locked font costs only the publisher's typeface.
    else if (!mediaTypeByName(href).startsWith('font/')) {
      throw protectedEpub(lockOf(archive, listing))
    }
  }
  return obfuscated
}
