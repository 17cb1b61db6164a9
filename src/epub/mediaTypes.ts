const BY_EXTENSION = new Map(
  Object.entries({
    'application/xhtml+xml': 'xhtml html htm',
    'application/xml': 'xml opf',
    'application/x-dtbncx+xml': 'ncx',
    'application/smil+xml': 'smil',
    'text/css': 'css',
    'image/svg+xml': 'svg',
    'image/jpeg': 'jpg jpeg',
    'image/png': 'png',
    'image/gif': 'gif',
    'image/webp': 'webp',
    'font/otf': 'otf',
    'font/ttf': 'ttf',
    'font/woff': 'woff',
    'font/woff2': 'woff2',
    'audio/mpeg': 'mp3',
    'audio/mp4': 'm4a m4b aac',
    'audio/ogg': 'ogg oga opus',
    'audio/wav': 'wav',
    'audio/flac': 'flac',
  }).flatMap(([type, extensions]) => extensions.split(' ').map((name) => [name, type] as const)),
)

/** For files that the manifest leaves out. */
export const mediaTypeByName = (href: string) =>
  BY_EXTENSION.get(href.slice(href.lastIndexOf('.') + 1).toLowerCase()) ??
  'application/octet-stream'

export const isAudioType = (type: string) => type.startsWith('audio/')

export const isTextType = (type: string) => /^text\/|xml$/.test(type)

export const isBitmapType = (type: string) => type.startsWith('image/') && !isTextType(type)
