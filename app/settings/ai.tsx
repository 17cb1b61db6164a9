export { ProviderScreen as default } from '@/ai/ProviderScreen'
