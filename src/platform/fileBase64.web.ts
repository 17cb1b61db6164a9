import type { FileBase64 } from './fileBase64.types'

export const fileBase64: FileBase64 = async (uri) => {
  const response = await fetch(uri)
  if (!response.ok) throw new Error(`${uri} gave status ${response.status}`)
  const blob = await response.blob()
  const dataUri = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result as string)
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
  return dataUri.slice(dataUri.indexOf(',') + 1)
}
