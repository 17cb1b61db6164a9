export { LicencesScreen as default } from '@/settings/LicencesScreen'
