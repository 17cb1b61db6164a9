export { ServersScreen as default } from '@/server/ServersScreen'
