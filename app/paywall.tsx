export { PaywallScreen as default } from '@/pro/PaywallScreen'
