export { LoginScreen as default } from '@/server/LoginScreen'
