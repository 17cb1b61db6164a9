export { AppShell as default } from '@/shell/AppShell'

export const unstable_settings = { anchor: '(tabs)' }
