export const FACE_NAMES = ['regular', 'italic', 'bold', 'boldItalic'] as const
export type FaceName = (typeof FACE_NAMES)[number]

export const FACE_DESCRIPTORS: Record<FaceName, { weight: string; style: string }> = {
  regular: { weight: '400', style: 'normal' },
  italic: { weight: '400', style: 'italic' },
  bold: { weight: '700', style: 'normal' },
  boldItalic: { weight: '700', style: 'italic' },
}
