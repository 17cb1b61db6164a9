import { confirm } from '@/ui/confirm'

const accepted = new Set<string>()

/** True for HTTPS. For plain HTTP it asks, once for each address while the app runs. */
export async function acceptAddress(address: string, whatIsSent: string): Promise<boolean> {
  if (address.startsWith('https:') || accepted.has(address)) return true
  const agreed = await confirm({
    title: 'Connect without encryption?',
    detail: `${address} does not use HTTPS, so others on the network could read ${whatIsSent}.`,
    action: 'Connect',
  })
  if (agreed) accepted.add(address)
  return agreed
}
