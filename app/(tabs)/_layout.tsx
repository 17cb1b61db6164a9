export { TabScreens as default } from '@/shell/TabScreens'
